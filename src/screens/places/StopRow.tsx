// A row that opens Trip Setup, with its other actions in a menu and a swipe.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../components/IconButton';
import { Row, type RowProps } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { ActionMenu } from './ActionMenu';
import type { RowAction } from './rowAction';
import { SwipeActions } from './SwipeActions';

interface Props extends Pick<RowProps, 'icon' | 'tint' | 'title' | 'detail'> {
  actions: RowAction[];
  onPress: () => void;
}

export function StopRow({ actions, onPress, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSwiped, setIsSwiped] = useState(false);
  const { title, detail } = rowProps;

  return (
    <>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, { close }) => (
          <SwipeActions
            actions={actions}
            isRevealed={isSwiped}
            onClose={close}
          />
        )}
      >
        <View style={[styles.container, { backgroundColor: colors.card }]}>
          <Touchable
            label={title}
            accessibilityHint={detail}
            disabled={isSwiped}
            style={styles.main}
            onPress={onPress}
          >
            <Row {...rowProps} style={styles.row} />
          </Touchable>
          <IconButton
            label={`Options for ${title}`}
            icon={Ellipsis}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </Swipeable>
      {isMenuOpen && (
        <ActionMenu
          title={title}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  main: { flex: 1 },
  row: { paddingRight: 0 },
});
