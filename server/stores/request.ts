export interface StoreAnswer {
  status: number;
  /** Undefined unless the store answered in JSON; Apple's 401 and a gateway's 502 do not. */
  body: unknown;
}

export async function askStore(url: string, init: RequestInit): Promise<StoreAnswer> {
  const response = await fetch(url, { ...init, redirect: 'error' });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: isJson && text ? JSON.parse(text) : undefined };
}
