import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { AppText } from './AppText';
import { afterDialogCloses, noteDialogClosed } from './dialogTurn';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Scrim } from './Scrim';
import { ToastHost } from './ToastHost';

interface Props {
  /** Leave it out to show the dialog for as long as it is mounted. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Leads the content. In landscape it stands beside the rest, so that all of it stays in view. */
  picture?: ReactNode;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  /** Set while the dialog holds typed text, so that a stray tap outside does not lose it. */
  dirty?: boolean;
  /** Rests on the bottom edge, within a thumb's reach, and leaves what is above it in view. */
  sheet?: boolean;
}

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

export function Dialog({
  visible = true,
  title,
  onClose,
  children,
  picture,
  actions,
  dirty,
  sheet,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isBeside = useIsLandscape() && !!picture;
  const [hasTurn, setHasTurn] = useState(false);

  useLayoutEffect(() => {
    if (!visible) return undefined;
    const cancel = afterDialogCloses(() => setHasTurn(true));
    return () => {
      cancel();
      noteDialogClosed();
      setHasTurn(false);
    };
  }, [visible]);

  if (!visible || !hasTurn) return null;
  const margins = [
    { marginTop: insets.top + space.md },
    sheet ? [styles.sheet, { paddingBottom: insets.bottom }] : { marginBottom: insets.bottom + space.md },
  ];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, sheet && styles.sheetScrim]}>
        <View onAccessibilityEscape={onClose} style={[styles.panel, margins, isBeside && styles.widePanel]}>
          {isBeside && <View style={styles.picture}>{picture}</View>}
          <View style={isBeside ? styles.besidePicture : styles.body}>
            <Row style={styles.top}>
              <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !!actions && styles.aboveActions]}
            >
              {!isBeside && picture}
              {children}
            </ScrollView>
            {!!actions && (
              <Row wrap style={styles.actions}>
                {actions}
              </Row>
            )}
          </View>
        </View>
        {/* After the panel, since a browser puts the focus on the first thing in a dialog. */}
        <Scrim onPress={dirty ? undefined : onClose} />
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: size.dialogWidth,
    flexShrink: 1,
    zIndex: 1,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.dialog,
  },
  sheetScrim: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  widePanel: { maxWidth: size.contentWidth, flexDirection: 'row' },
  picture: { justifyContent: 'center', padding: space.lg, paddingRight: 0 },
  body: { flexShrink: 1 },
  besidePicture: { flex: 1 },
  top: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  aboveActions: { paddingBottom: space.sm },
  actions: { padding: space.lg, paddingTop: space.sm },
});
