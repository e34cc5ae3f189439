import type {Title} from '../../src/domain/title';
import {createUserData} from '../../test/support/factories';
import type {Device} from './device';

export function openDetail(device: Device, {kind, id}: Title, data = createUserData()) {
  return device.launchApp({data, path: `/title/${kind}/${id}`});
}

export async function sendChatMessage(device: Device, text: string) {
  await device.page.getByRole('textbox', {name: 'Message'}).fill(text);
  await device.pressButton('Send');
}
