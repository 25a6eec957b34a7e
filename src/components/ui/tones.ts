import AlertLine from 'react-native-remix-icon/src/icons/AlertLine';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';

/** The icon of each kind of message. Each key is also a palette color. */
export const toneIcons = {
  info: InformationLine,
  success: CheckboxCircleLine,
  warning: AlertLine,
  error: ErrorWarningLine,
};

export type Tone = keyof typeof toneIcons;
