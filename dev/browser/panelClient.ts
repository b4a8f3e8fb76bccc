export async function callPanelApi<Data>(
  route: string,
  body?: object,
): Promise<Data> {
  const response = await fetch(
    `/panel-api/${route}`,
    body && {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`/panel-api/${route} answered HTTP ${response.status}`);
  }
  return response.json();
}
