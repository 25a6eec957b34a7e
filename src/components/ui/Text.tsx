import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import type { PaletteColor } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

const getTextClasses = tv({
  variants: {
    variant: {
      title: 'font-sans-semibold text-[18px] leading-[24px]',
      header: 'font-sans-semibold text-[15px] leading-[20px]',
      label: 'font-sans-medium text-[14px] leading-[20px]',
      body: 'font-sans text-[14px] leading-[20px]',
      caption: 'font-sans text-[13px] leading-[18px]',
      badge: 'font-sans-medium text-[12px] leading-[16px]',
      code: 'font-mono text-[13px] leading-[20px]',
      codeCaption: 'font-mono text-[12px] leading-[18px]',
      codeHeader: 'font-mono-semibold text-[15px] leading-[20px]',
    },
  },
});

interface TextSpanProps extends NativeTextProps {
  color?: PaletteColor;
}

type TextProps = TextSpanProps & VariantProps<typeof getTextClasses>;

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactNode {
  return <TextSpan color={color} className={getTextClasses({ variant, className })} {...props} />;
}

/** A run inside `Text`, which inherits whatever it does not set. */
export function TextSpan({ color, style, ...props }: TextSpanProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      // Unlike `View`, React Native's `Text` does not translate `aria-live` for Android.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      style={[color && { color: palette[color] }, style]}
      {...props}
    />
  );
}
