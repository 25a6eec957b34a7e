declare module 'react-native-remix-icon/src/icons/*' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const RemixIcon: ComponentType<SvgProps>;
  export default RemixIcon;
}

// The package ships TypeScript sources that do not compile in strict mode.
declare module 'toastify-react-native' {
  import type { ReactNode } from 'react';
  import type { ToastManagerProps, ToastRef } from 'toastify-react-native/utils/interfaces';

  export const Toast: Pick<ToastRef, 'show' | 'hide'>;
  export default function ToastManager(props: ToastManagerProps): ReactNode;
}
