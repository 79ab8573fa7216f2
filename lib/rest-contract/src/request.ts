export async function request<Body>(path: string, init: RequestInit): Promise<Body> {
  const response = await fetch(path, init);
  return (await response.json()) as Body;
}
