import { Children, type ReactNode } from 'react';
import { Text as SystemText, type TextProps as SystemTextProps } from 'react-native';

import { useFormat } from '@/state/locale';
import { type TextTone, textTones, type TextVariant, typography } from '@/theme';

export interface TextProps extends SystemTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'eyebrow' ? 'tertiary' : 'primary',
  isCentered,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const format = useFormat();
  // `textTransform` follows the device's language, which would give a Turkish reader I for İ.
  const capitalize = (child: ReactNode): ReactNode =>
    typeof child === 'string' ? format.upperCase(child) : child;
  return (
    <SystemText
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? 1.4 : 2}
      {...rest}
      style={[
        typography[variant],
        { color: textTones[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {variant === 'eyebrow' ? Children.map(children, capitalize) : children}
    </SystemText>
  );
}
