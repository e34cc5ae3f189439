import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {ServicePicker} from '../../components/ServicePicker';
import {Text} from '../../components/Text';
import {formatCount} from '../../domain/format';
import {updateSettings} from '../../domain/records';
import {useServices} from '../../hooks/useAppContext';
import {useSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';
import {QuestionPage} from './QuestionPage';

export function ServicesPage(): ReactElement {
  const {store} = useServices();
  const {services} = useSettings();
  return (
    <QuestionPage
      question="Where do you watch?"
      explanation="Choose your services, and we’ll only suggest what you can play tonight.">
      <ServicePicker
        services={services}
        onChange={selection => store.update(data => updateSettings(data, {services: selection}))}
      />
      <Text variant="caption" color={colors.textSupporting} centered style={styles.summary}>
        {services.length === 0
          ? 'Choose none to see everything'
          : `${formatCount(services.length, 'service')} chosen`}
      </Text>
    </QuestionPage>
  );
}

const styles = StyleSheet.create({summary: {marginTop: spacing.md}});
