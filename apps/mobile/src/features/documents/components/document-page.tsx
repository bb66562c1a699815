import { Image } from 'expo-image';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslations } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';

import { ImageLoader } from './image-loader';
import { documentTranslations } from '../translations';

import type { ReactNode } from 'react';

const A4_ASPECT_RATIO = 210 / 297;

interface DocumentPageProps {
  apiPath: string;
  label: string;
  onPress: () => void;
}

export function DocumentPage({ apiPath, label, onPress }: DocumentPageProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(documentTranslations);

  return (
    <View style={styles.container}>
      <View style={styles.paper}>
        <ImageLoader apiPath={apiPath}>
          {(uri) => (
            <Touchable
              aria-label={label}
              accessibilityHint={t('enlargeHint')}
              onPress={onPress}
              style={styles.image}
            >
              <Image
                source={{ uri }}
                recyclingKey={uri}
                cachePolicy="memory"
                contentFit="contain"
                style={styles.image}
              />
            </Touchable>
          )}
        </ImageLoader>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  paper: {
    aspectRatio: A4_ASPECT_RATIO,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.card,
  },
  image: { flex: 1 },
}));
