import { Text, type TextProps } from './Text';

export function SectionLabel(props: Pick<TextProps, 'children' | 'style'>) {
  return <Text role="heading" variant="overline" color="primary" {...props} />;
}
