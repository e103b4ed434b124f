import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, sizes, spacing} from '../../assets/styles/layout';
import {AppText} from '../components/AppText';
import {FormScrollView} from '../components/FormScrollView';
import {IconButton} from '../components/IconButton';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppModal} from './AppModal';

export const BottomSheet = ({isVisible, title, onClose, onHidden, children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <AppModal isVisible={isVisible} onClose={onClose} onHidden={onHidden}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.sm}]}>
        <View style={styles.sheet}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Dismiss" variant="plain" onPress={onClose} />
          </View>
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingTop: spacing.md,
      paddingLeft: 20,
    },
    title: {flex: 1},
    content: {gap: spacing.md, paddingHorizontal: 20},
  });
