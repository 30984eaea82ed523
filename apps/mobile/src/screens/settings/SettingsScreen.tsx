import type { ReactElement } from 'react';

import { LanguageSwitch } from '../../components/LanguageSwitch';
import { RowGroup } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { GroupLabel } from '../../components/ui/Section';
import { useLocale } from '../../hooks/useLocale';
import { DOCUMENTS } from '../../legal/documents';
import { DOCUMENT_IDS } from '../../legal/types';
import type { ScreenProps } from '../../navigation/routes';
import { DOCUMENT_ICONS } from './documentIcons';
import { UpdateStatus } from './UpdateStatus';
import { WifiOnlyRow } from './WifiOnlyRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t, language } = useLocale();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <GroupLabel title={t('settings.directoryData')} />
        <RowGroup>
          <UpdateStatus />
          <WifiOnlyRow />
        </RowGroup>
        <GroupLabel title={t('settings.language')} />
        <LanguageSwitch />
        <GroupLabel title={t('settings.information')} />
        <RowGroup>
          <LinkRow
            icon={DOCUMENT_ICONS.sources}
            title={t('source.indexTitle')}
            onPress={() => navigation.navigate('Sources')}
          />
          {DOCUMENT_IDS.map((documentId) => (
            <LinkRow
              key={documentId}
              icon={DOCUMENT_ICONS[documentId]}
              title={DOCUMENTS[documentId][language].title}
              onPress={() => navigation.navigate('Document', { documentId })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
