import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Video from 'react-native-video';

import {getImageBlurStates, renderDetail} from '../support/detailFlows';
import {createTitle, createUserData} from '../support/factories';
import {pressControl, setAppState} from '../support/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

jest.mock('react-native-video', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  return function MockVideo({ref}) {
    useImperativeHandle(ref, () => ({seek: jest.fn()}));
    return null;
  };
});

const TITLE = createTitle({
  trailerUrl: 'https://cdn.test/trailer.mp4',
  backdropUrl: 'https://api.test/posters/backdrop.jpg?v=1',
});

function getVideoProps() {
  return screen.UNSAFE_getByType(Video).props;
}

async function renderLoadedTrailer(options = {}) {
  await renderDetail(TITLE, options);
  act(() => {
    getVideoProps().onLoad({duration: 90});
    getVideoProps().onReadyForDisplay();
  });
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

describe('playback', () => {
  test('starts muted, without taking audio focus', async () => {
    await renderLoadedTrailer();

    expect(getVideoProps()).toMatchObject({
      paused: false,
      muted: true,
      disableFocus: true,
      mixWithOthers: 'mix',
    });
  });

  test('does not start with reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderLoadedTrailer();

    expect(getVideoProps().paused).toBe(true);
  });

  test('takes audio focus when unmuted', async () => {
    await renderLoadedTrailer();

    await pressControl('Unmute trailer');

    expect(getVideoProps()).toMatchObject({
      muted: false,
      disableFocus: false,
      mixWithOthers: 'inherit',
    });
  });

  test('pauses while the app is in the background', async () => {
    await renderLoadedTrailer();

    await setAppState('background');
    const wasPaused = getVideoProps().paused;
    await setAppState('active');

    expect([wasPaused, getVideoProps().paused]).toEqual([true, false]);
  });

  test('pauses when another screen covers the detail', async () => {
    await renderLoadedTrailer({titles: [TITLE, createTitle({id: 'chef', name: 'Chef'})]});

    await pressControl('Chef, 2017');

    expect(getVideoProps().paused).toBe(true);
  });

  test('a screen reader seeks in steps of 5 seconds', async () => {
    await renderLoadedTrailer();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '0:05 of 1:30'});
  });

  test('stops at the end and offers to play again', async () => {
    await renderLoadedTrailer();

    act(() => getVideoProps().onEnd());

    expect(screen.getByRole('button', {name: 'Play trailer'})).toBeOnTheScreen();
  });
});

describe('fallback', () => {
  function getBackdropUri() {
    return screen
      .getByTestId('backdrop', {includeHiddenElements: true})
      .findByProps({testID: 'image'}).props.source.uri;
  }

  test('a failing trailer leaves the backdrop', async () => {
    await renderLoadedTrailer();

    act(() => getVideoProps().onError());

    expect(screen.UNSAFE_queryByType(Video)).toBeNull();
    expect(getBackdropUri()).toContain(TITLE.backdropUrl);
  });

  test('a title without a trailer or a backdrop shows its poster', async () => {
    await renderDetail(createTitle());

    expect(getBackdropUri()).toContain(TITLE.posterUrl);
  });

  test('a trailer on a web page opens outside the app', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderDetail({...TITLE, trailerUrl: 'https://video.test/watch?v=1'});

    await pressControl('Watch trailer');

    expect(Linking.openURL).toHaveBeenCalledWith('https://video.test/watch?v=1');
  });
});

describe('blind mode', () => {
  const data = createUserData({}, {blindMode: true});

  test('shows no clear image and no trailer frame', async () => {
    await renderDetail(TITLE, {data, titles: [TITLE, createTitle({id: 'similar'})]});

    expect(getImageBlurStates()).not.toContain(false);
    expect(screen.UNSAFE_queryByType(Video)).toBeNull();
  });

  test('says how to reveal the artwork', async () => {
    await renderDetail(TITLE, {data});

    expect(
      screen.getByText('Add it to tonight to reveal the poster and trailer'),
    ).toBeOnTheScreen();
  });

  test('"Add to tonight" reveals the poster and the trailer', async () => {
    await renderDetail(TITLE, {data});

    await pressControl('Add to tonight');

    expect(screen.queryByText('Blind mode is on')).toBeNull();
    expect(getImageBlurStates()).toContain(false);
    expect(getVideoProps().source.uri).toBe(TITLE.trailerUrl);
  });
});
