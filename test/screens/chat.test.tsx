import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {OFFLINE_MESSAGE} from '../../src/services/apiError';
import {getImageBlurStates} from '../support/detailFlows';
import {createTitle, createUserData} from '../support/factories';
import {advanceTime, pressControl, renderApp, setOnline} from '../support/renderApp';
import {createServerError, getListedNames} from '../support/titleLists';

const CHAT_PATH = '/ai/chat';
const REPLY = 'A canned reply.';

async function renderChat(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressControl('Chat', 'tab');
  return app;
}

async function sendMessage(text = 'Something cozy') {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
  await advanceTime(0);
}

describe('sending', () => {
  test('a reply shows its text and five cards', async () => {
    await renderChat();

    await sendMessage();

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByLabelText('Suggestions').props.data).toHaveLength(5);
  });

  test('a starter prompt is sent as a message', async () => {
    const {backend} = await renderChat();

    await pressControl('A heist movie with a twist');

    expect(backend.getRequests(CHAT_PATH)).toMatchObject([
      {body: {message: 'A heist movie with a twist'}},
    ]);
  });

  test('blank text cannot be sent', async () => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText('Message'), '  ');

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  test('the input stops at 500 characters', async () => {
    await renderChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(499));

    await userEvent.type(screen.getByLabelText('Message'), 'bc');

    expect(screen.getByText('500/500')).toBeOnTheScreen();
  });

  test('a typing indicator shows until the reply arrives', async () => {
    const {backend} = await renderChat();
    backend.setHandler(CHAT_PATH, () => new Promise(() => undefined));

    await sendMessage();

    expect(screen.getByRole('progressbar', {name: 'Writing a reply'})).toBeOnTheScreen();
  });

  test('a double tap on a starter prompt sends one request', async () => {
    const {backend} = await renderChat();
    const starter = screen.getByRole('button', {name: 'Something to make me cry'});

    fireEvent.press(starter);
    fireEvent.press(starter);
    await advanceTime(0);

    expect(backend.getRequests(CHAT_PATH)).toHaveLength(1);
  });
});

describe('failure', () => {
  test('offline, it shows the offline message and keeps the input', async () => {
    await renderChat();
    await setOnline(false);

    await sendMessage('Something cozy');

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Something cozy');
  });

  test.each([
    ['a server error', createServerError],
    ['a malformed reply', () => ({status: 200, body: {text: 7}})],
  ])('after %s it shows the error message and stores nothing', async (_description, handler) => {
    const {backend, readStoredData} = await renderChat();
    backend.setHandler(CHAT_PATH, handler);

    await sendMessage();

    expect(await screen.findByText("Couldn't get picks right now")).toBeOnTheScreen();
    expect((await readStoredData()).chatMessages).toEqual([]);
  });
});

describe('refining', () => {
  test('a follow-up is sent with the earlier messages', async () => {
    const {backend} = await renderChat();
    await sendMessage('Something cozy');

    await pressControl('Only movies');

    expect(backend.getRequests(CHAT_PATH)[1].body).toMatchObject({
      message: 'Only movies',
      previousMessages: [
        {role: 'user', text: 'Something cozy'},
        {role: 'ai', text: REPLY, titleIds: expect.arrayContaining(['stub-1'])},
      ],
    });
  });

  test('removing a chip sends its id', async () => {
    const {backend} = await renderChat();
    await sendMessage();

    await pressControl('Remove Cozy');

    expect(backend.getRequests(CHAT_PATH)[1].body).toMatchObject({
      removedConstraintId: 'mood:cozy',
    });
  });

  test('a removed chip stays removed in later requests', async () => {
    const {backend} = await renderChat();
    await sendMessage();
    await pressControl('Remove Cozy');

    await pressControl('Shorter');

    expect(backend.getRequests(CHAT_PATH)[2].body).toMatchObject({
      previousMessages: [{}, {}, {removedConstraintId: 'mood:cozy'}, {}],
    });
  });
});

describe('cards', () => {
  test('a title added from a card is recorded with the source "chat"', async () => {
    const {readStoredData} = await renderChat();
    await sendMessage();

    await pressControl('Paddington 2, 2017');
    await pressControl('Add to tonight');

    expect((await readStoredData()).swipes).toMatchObject([{source: 'chat'}]);
  });

  test('a title watched later disappears from an earlier reply', async () => {
    await renderChat();
    await sendMessage();

    await pressControl('Paddington 2, 2017');
    await pressControl('Watched');
    await pressControl('Back');

    expect(getListedNames('Suggestions')).toEqual([
      'Amélie',
      'My Neighbor Totoro',
      'Ted Lasso',
      'Chef',
    ]);
  });

  test('fewer than five on the chosen services get a note', async () => {
    await renderChat({data: createUserData({}, {services: ['apple']})});

    await sendMessage();

    expect(screen.getByText('Only 2 on your services')).toBeOnTheScreen();
  });

  test('blind mode blurs every card', async () => {
    await renderChat({data: createUserData({}, {blindMode: true}), titles: [createTitle()]});

    await sendMessage();

    expect(getListedNames('Suggestions')).toHaveLength(1);
    expect(getImageBlurStates()).not.toContain(false);
  });
});

describe('history', () => {
  test('a thread and its cards survive an offline restart', async () => {
    const {storage} = await renderChat({cachedTitles: []});
    await sendMessage();
    screen.unmount();

    await renderChat({storage, isOnline: false});

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: 'Paddington 2, 2017'})).toBeOnTheScreen();
  });

  test('"New chat" sends none of the earlier messages', async () => {
    const {backend} = await renderChat();
    await sendMessage();

    await pressControl('New chat');
    await sendMessage();

    expect(backend.getRequests(CHAT_PATH)[1].body).toMatchObject({previousMessages: []});
  });

  test('an earlier thread can be reopened', async () => {
    await renderChat();
    await sendMessage('Something cozy');
    await pressControl('New chat');

    await pressControl('Earlier chats');
    await pressControl(/^Something cozy/);

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });
});
