import {pressControl, renderApp} from './renderApp';

export async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

export function createPickedFile(text: string, byteCount = text.length) {
  return {name: 'export.csv', byteCount, readText: jest.fn().mockResolvedValue(text)};
}
