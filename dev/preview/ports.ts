export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

export const PREVIEW_ORIGIN = `http://localhost:${METRO_PORT}`;

export const PREVIEW_URL = `${PREVIEW_ORIGIN}/preview.html`;

export function getStandInPort(metroPort: number): number {
  return metroPort + 1;
}
