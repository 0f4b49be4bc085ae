import { Text, type TextProps } from 'react-native';

const KINDS = {
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  strong: 'text-strong font-semibold',
  body: 'text-base',
  small: 'text-small',
  smallStrong: 'text-small font-semibold',
  tab: 'text-tiny font-semibold',
  overline: 'text-tiny font-semibold uppercase tracking-widest',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

export function AppText({ kind = 'body', tone = 'ink', className = '', ...rest }: Props) {
  return <Text className={`${KINDS[kind]} ${TONES[tone]} ${className}`} {...rest} />;
}
