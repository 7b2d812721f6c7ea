import { Divider } from '@rneui/themed';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTightFit } from '@hooks/useTightFit';
import { commaJoined, dotted } from '@lib/util/text';
import type { IconName } from '@theme/glyphs';
import { space } from '@theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { Toggle } from './Toggle';

/** A card of rows with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  titleColor?: string;
  detailColor?: string;
}

function RowContent({ title, detail, icon, iconColor, titleColor, detailColor }: RowProps) {
  // A coloured icon carries meaning, so it stays.
  const hasRoomForIcon = !useTightFit().cramped || iconColor !== undefined;
  return (
    <>
      {icon && hasRoomForIcon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.words}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={detailColor}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function InfoRow({ children, ...row }: RowProps & { children?: ReactNode }) {
  return (
    <View accessible style={styles.row}>
      <RowContent {...row} />
      {children}
    </View>
  );
}

interface LinkRowProps extends RowProps {
  onPress: () => void;
  value?: string;
  /** `null` for a row that acts at once. */
  trailingIcon?: IconName | null;
}

export function LinkRow({ onPress, value, trailingIcon = 'chevron-right', ...row }: LinkRowProps) {
  const { cramped } = useTightFit();
  return (
    <Tappable label={commaJoined(row.title, value, row.detail)} onPress={() => onPress()} style={styles.row}>
      <RowContent {...row} detail={dotted(cramped && value, row.detail)} />
      {value && !cramped ? (
        <Text variant="meta" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailingIcon && <Icon name={trailingIcon} />}
    </Tappable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled = false, ...row }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      label={commaJoined(row.title, row.detail)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...row} />
      <Toggle on={value} disabled={disabled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 50, paddingVertical: space.sm },
  words: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right', marginRight: -space.sm },
});
