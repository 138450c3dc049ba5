import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW, SPACE, type ColorName } from '../../constants/theme';
import type { TypeVariant } from '../../constants/typography';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Medallion } from './Medallion';
import { Rule } from './Rule';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleVariant?: TypeVariant;
  hint?: string;
  icon?: IconName;
  color?: ColorName;
  end?: ReactNode;
  /** Makes the row one of several choices, ticked when chosen. */
  selected?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow(props: Props) {
  const { title, titleVariant = 'strong', hint, icon, color, end, selected, onPress } = props;
  const content = (
    <>
      {icon && <Medallion icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={color}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {selected && <Icon name="check" />}
      {end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={props.disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** Rows on one card, with a rule between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACE.xs },
  row: { ...ROW, gap: SPACE.md, minHeight: 52, paddingVertical: SPACE.sm },
  texts: { flex: 1 },
});
