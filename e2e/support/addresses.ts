/** Apart from the ports of `npm run dev`, so that both can run at once. */
export const apiPort = Number(process.env.E2E_PORT ?? 3900);
export const previewPort = apiPort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const previewUrl = `http://127.0.0.1:${previewPort}`;
