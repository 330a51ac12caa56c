import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LanguageSheet } from './LanguageSheet';
import { openLegalPage } from './legalPages';
import { signIn } from './signIn';

import { Button, Icon, Text, Touchable } from '@/components';
import { type Language, LANGUAGE_NAMES } from '@/i18n';
import { useOnlineAction } from '@/store/onlineAction';
import { brand, radius, spacing } from '@/theme';

const BENEFITS = [
  { icon: 'calendar-outline', key: 'onboarding.benefitTogether' },
  { icon: 'cloud-offline-outline', key: 'onboarding.benefitOffline' },
  { icon: 'lock-closed-outline', key: 'onboarding.benefitPrivate' },
] as const;

export function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const signInAction = useOnlineAction(signIn);
  const languageName = LANGUAGE_NAMES[i18n.language as Language];
  return (
    <LinearGradient colors={brand.gradient} start={{ x: 0.2, y: 0 }} style={styles.fill}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Touchable
            aria-label={`${t('onboarding.language')}: ${languageName}`}
            onPress={() => setIsChoosingLanguage(true)}
            style={styles.language}
          >
            <Icon name="globe-outline" color="onBrand" size={18} />
            <Text variant="label" color="onBrand">
              {languageName}
            </Text>
            <Icon name="chevron-down" color="onBrand" size={14} />
          </Touchable>

          <View style={styles.introduction}>
            <Image source={require('../../../assets/logo.svg')} style={styles.logo} />
            <Text role="heading" variant="display" color="onBrand">
              Porchlight
            </Text>
            <Text color="onBrand" isCentered style={styles.tagline}>
              {t('onboarding.tagline')}
            </Text>
            <View style={styles.benefits}>
              {BENEFITS.map(({ icon, key }) => (
                <View key={key} style={styles.benefit}>
                  <Icon name={icon} color="highlight" />
                  <Text color="onBrand" style={styles.benefitText}>
                    {t(key)}
                  </Text>
                </View>
              ))}
            </View>
          </View>

          <Button
            color="highlight"
            label={t('onboarding.signIn')}
            isLoading={signInAction.isRunning}
            onPress={signInAction.run}
          />
          <View style={styles.links}>
            {(['privacy', 'terms'] as const).map((page) => (
              <Button
                key={page}
                isCompact
                variant="plain"
                color="onBrand"
                label={t(`onboarding.${page}`)}
                onPress={() => openLegalPage(page)}
              />
            ))}
          </View>
        </ScrollView>
      </SafeAreaView>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  language: {
    alignSelf: 'flex-end',
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: brand.overlay,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  logo: { width: 220, height: 220 },
  tagline: { maxWidth: 290, marginTop: spacing.sm },
  benefits: { gap: spacing.md, marginTop: spacing.xl, maxWidth: '100%' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
});
