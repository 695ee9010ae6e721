import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { rowSheet } from './Rows.styles';

export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const styles = useSheet(rowSheet);
  return (
    <View style={styles.titled}>
      {title && (
        <AppText
          role="heading"
          variant="capitals"
          tone="muted"
          style={styles.groupTitle}
        >
          {title}
        </AppText>
      )}
      <View style={styles.group}>
        {Children.map(
          children,
          child => child && <View style={styles.slot}>{child}</View>,
        )}
      </View>
    </View>
  );
}
