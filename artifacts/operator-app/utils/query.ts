/** What the shared loading, retry and refresh parts need of a React Query result. */
export interface RemoteData {
  data: unknown;
  dataUpdatedAt: number;
  error: { message: string } | null;
  refetch: () => Promise<unknown>;
}
