import { Animated, BackHandler, TextInput, type NativeEventSubscription } from 'react-native';

type BackListener = () => boolean | null | undefined;

const backListeners: BackListener[] = [];

// react-native-web has no Back button and logs an error for each listener. Escape stands in for it.
Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: BackListener): NativeEventSubscription {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  },
});
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && backListeners.some((listener) => listener()))
      event.stopPropagation();
  },
  { capture: true },
);

// Bottom sheets call this function, which react-native-web has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// Bottom sheets look a text input's node up through this method, and warn when it is missing.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode(): unknown {
      return this;
    },
  });
}

// Paper and the editor request the native animation driver, which a browser lacks.
const { event, timing } = Animated;
Object.assign(Animated, {
  event: (...[mapping, config]: Parameters<typeof event>) =>
    event(mapping, { ...config, useNativeDriver: false }),
  timing: (value: Animated.Value, config: Animated.TimingAnimationConfig) =>
    timing(value, { ...config, useNativeDriver: false }),
});
