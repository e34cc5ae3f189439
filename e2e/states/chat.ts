import type {Settings} from '../../src/domain/records';
import {createUserData} from '../../test/support/factories';
import {sendChatMessage} from '../support/detailFlows';
import type {Device} from '../support/device';
import type {ScreenState} from '../support/screenState';

const CHAT_PATH = /^\/ai\/chat/;
const REQUEST = 'Like Inception, but nothing too violent and after 2010';
const LONG_REQUEST =
  'It has been a long week and I want something warm. I loved Paddington 2, Chef and Amélie, and I could not get into Dune. '.repeat(
    4,
  );

async function openChat(device: Device, settings: Partial<Settings> = {}) {
  await device.launchApp({data: createUserData({}, settings)});
  await device.openTab('Chat');
}

async function openConversation(device: Device, settings: Partial<Settings> = {}, text = REQUEST) {
  await openChat(device, settings);
  await sendChatMessage(device, text);
  await device.page.getByRole('button', {name: 'More like these'}).waitFor();
}

export const chatStates: ScreenState[] = [
  {name: 'chat', isMain: true, open: openConversation},
  {name: 'chat-empty', isMain: true, open: openChat},
  {name: 'chat-blind', open: device => openConversation(device, {blindMode: true})},
  {
    name: 'chat-few-on-services',
    open: device => openConversation(device, {services: ['apple']}, 'A western'),
  },
  {name: 'chat-long-text', open: device => openConversation(device, {}, LONG_REQUEST)},
  {
    name: 'chat-loading',
    async open(device) {
      await openConversation(device);
      await device.stallRequests(CHAT_PATH);
      await device.pressButton('More like these');
    },
  },
  {
    name: 'chat-offline',
    async open(device) {
      await openChat(device);
      await device.setOffline(true);
      await sendChatMessage(device, REQUEST);
      await device.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'chat-error',
    async open(device) {
      await openConversation(device);
      await device.failRequests(CHAT_PATH);
      await sendChatMessage(device, 'Something lighter');
      await device.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'chat-failed-image',
    async open(device) {
      await device.failRequests(/^\/posters/);
      await openConversation(device);
    },
  },
  {
    name: 'chat-keyboard',
    async open(device) {
      await openConversation(device);
      await device.page.getByRole('textbox', {name: 'Message'}).fill(LONG_REQUEST);
      await device.openKeyboard();
    },
  },
  {
    name: 'chat-earlier-chats',
    async open(device) {
      await openConversation(device);
      await device.pressButton('New chat');
      await device.pressButton('A heist movie with a twist');
      await device.pressButton('New chat');
      await device.pressButton('Earlier chats');
    },
  },
];
