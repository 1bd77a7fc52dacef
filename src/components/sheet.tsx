import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters/adapters-context';
import { colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { hideToast } from '@/stores/toast-store';

import { IconButton } from './icon-button';
import { Row } from './row';
import { SheetBody } from './sheet-body';
import { useBackgroundHiding } from './sheet-provider';
import { Text } from './text';

const SetHasUnsavedInputContext = createContext<(hasUnsavedInput: boolean) => void>(() => {});

/** While `hasUnsavedInput`, the enclosing `Sheet` ignores swipes and asks before it closes. */
export function useCloseConfirmation(hasUnsavedInput: boolean): void {
  const setHasUnsavedInput = useContext(SetHasUnsavedInputContext);
  useEffect(() => {
    if (!hasUnsavedInput) return;
    setHasUnsavedInput(true);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}

const RequestCloseContext = createContext(async () => true);

/** For a link that leaves the enclosing `Sheet`. Resolves to false if the user keeps their input. */
export function useRequestClose(): () => Promise<boolean> {
  return useContext(RequestCloseContext);
}

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Replaces the visible title, which still names the sheet for screen readers. */
  header?: ReactNode;
  /** Takes the full height, for content whose height changes, such as search results. */
  fullHeight?: boolean;
  /** Rendered in a portal: keep the state of a text field in a component inside the sheet. */
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

// The library's own backdrop, background and handle have English accessibility labels.
function Backdrop({ onPress, ...props }: BottomSheetBackdropProps & { onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.scrim}
      // Index 0 keeps the sheet open.
      pressBehavior={onPress ? 0 : 'close'}
      onPress={onPress}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

export function Sheet({ visible, onClose, fullHeight = false, ...props }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const { dialogs } = useAdapters();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  const confirmDismissal = useCallback(async () => {
    Keyboard.dismiss();
    const text = t('discardInput', { returnObjects: true });
    const isConfirmed = await dialogs.confirm({ ...text, isDestructive: true });
    if (isConfirmed) modalRef.current?.dismiss();
    return isConfirmed;
  }, [dialogs, t]);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <Backdrop {...backdropProps} onPress={hasUnsavedInput ? confirmDismissal : undefined} />
    ),
    [hasUnsavedInput, confirmDismissal],
  );
  const requestClose = useCallback(async () => {
    if (hasUnsavedInput) return confirmDismissal();
    onClose();
    return true;
  }, [hasUnsavedInput, confirmDismissal, onClose]);
  useAndroidBack(visible, requestClose);
  useBackgroundHiding(visible);

  // The last visible content stays on screen during the closing animation.
  const [content, setContent] = useState(props);
  const hasChanged =
    content.children !== props.children ||
    content.header !== props.header ||
    content.title !== props.title;
  if (visible && hasChanged) setContent(props);

  useEffect(() => {
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    Keyboard.dismiss();
    if (visible) {
      // An earlier toast would cover the sheet's controls.
      hideToast();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [visible]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      stackBehavior="push"
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={!hasUnsavedInput}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={content.title}
        onAccessibilityEscape={requestClose}
        style={styles.fill}
      >
        <RequestCloseContext value={requestClose}>
          <SheetBody>
            <Row>
              <View style={styles.fill}>
                {content.header ?? (
                  <Text variant="sectionTitle" role="heading">
                    {content.title}
                  </Text>
                )}
              </View>
              <IconButton
                variant="plain"
                icon="close"
                accessibilityLabel={t('actions.close')}
                onPress={requestClose}
                style={styles.closeButton}
              />
            </Row>
            <SetHasUnsavedInputContext value={setHasUnsavedInput}>
              {content.children}
            </SetHasUnsavedInputContext>
          </SheetBody>
        </RequestCloseContext>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    marginHorizontal: -sizes.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 38,
    height: spacing.xxs,
    alignSelf: 'center',
    marginVertical: spacing.panelGap,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  fill: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
});
