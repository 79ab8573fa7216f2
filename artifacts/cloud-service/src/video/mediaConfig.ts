export interface MediaListeners {
  /** Where controllers publish. With `tls` it speaks RTMPS only. */
  ingest: { host: string; port: number; tls?: { certPath: string; keyPath: string } };
  /** On loopback, for the service's proxy alone. */
  hlsPort: number;
  authHookUrl: string;
}

function ingestConfig({ host, port, tls }: MediaListeners['ingest']): object {
  const address = host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
  if (!tls) return { rtmpAddress: address };
  return {
    rtmpEncryption: 'strict',
    rtmpsAddress: address,
    rtmpServerCert: tls.certPath,
    rtmpServerKey: tls.keyPath,
  };
}

/** MediaMTX's configuration file. JSON is valid YAML. */
export function mediaConfig({ ingest, hlsPort, authHookUrl }: MediaListeners): string {
  return JSON.stringify({
    logLevel: 'warn',
    authMethod: 'http',
    authHTTPAddress: authHookUrl,
    rtsp: false,
    srt: false,
    webrtc: false,
    api: false,
    ...ingestConfig(ingest),
    hlsAddress: `127.0.0.1:${hlsPort}`,
    hlsVariant: 'lowLatency',
    // Otherwise the first viewer waits for a whole segment to be made.
    hlsAlwaysRemux: true,
    hlsSegmentDuration: '1s',
    hlsPartDuration: '200ms',
    paths: { all_others: {} },
  });
}
