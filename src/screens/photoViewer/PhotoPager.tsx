import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

interface PhotoPagerProps {
  index: number;
  photoCount: number;
  onChange: (index: number) => void;
}

export function PhotoPager({ index, photoCount, onChange }: PhotoPagerProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.pager}>
      <IconButton
        label={t('photos.viewer.previous')}
        icon={ChevronLeft}
        color="onPhoto"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text role="heading" variant="bodyStrong" color="onPhoto">
        {t('photos.viewer.position', { position: index + 1, total: photoCount })}
      </Text>
      <IconButton
        label={t('photos.viewer.next')}
        icon={ChevronRight}
        color="onPhoto"
        isDisabled={index === photoCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flexDirection: 'row', alignItems: 'center' } });
