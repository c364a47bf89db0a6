import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '@/design/Button';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/Layout';
import { Sheet } from '@/design/Sheet';
import { useTheme } from '@/design/theme';
import { radius } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import type { DevServices } from '../DevServices';
import { DevMenuContent } from './DevMenuContent';

/** The menu sits outside the app's safe-area provider. A browser has no initial metrics. */
const WINDOW_INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

interface DevMenuProps {
  services: DevServices;
  onRelaunch: () => void;
}

/** A tab at the screen's left edge that opens a sheet of sample data and controls for the fakes. */
export function DevMenu({ services, onRelaunch }: DevMenuProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  function relaunchApp(): void {
    closeMenu();
    onRelaunch();
  }

  const footer = (
    <Row>
      <Button label="Relaunch" variant="secondary" onPress={relaunchApp} style={styles.button} />
      <Button label="Close" onPress={closeMenu} style={styles.button} />
    </Row>
  );

  return (
    <SafeAreaInsetsContext value={WINDOW_INSETS}>
      <Touchable
        accessibilityLabel="Open dev menu"
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { backgroundColor: colors.toast }]}
      >
        <Icon icon={Wrench} color="onToast" size={12} />
      </Touchable>
      <Sheet isVisible={isOpen} title="Dev menu" onClose={closeMenu} footer={footer}>
        <DevMenuContent services={services} onClose={closeMenu} onRelaunch={relaunchApp} />
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  // As narrow as the screens' margin, so that it covers none of their content.
  tab: {
    position: 'absolute',
    top: '45%',
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
  },
  button: { flex: 1 },
});
