import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadingBlocks } from '../../components/LoadingBlocks';
import { MessageState } from '../../components/MessageState';
import { ModalLayer } from '../../components/ModalLayer';
import { PageBackground } from '../../components/PageBackground';
import { PageList } from '../../components/PageList';
import { SheetPanel } from '../../components/SheetPanel';
import { StackPage } from '../../components/StackPage';
import { TopBar } from '../../components/TopBar';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { RootScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { PRIVACY, TERMS } from './legalDocuments';

const DOCUMENTS = {
  terms: { title: 'Terms of use', sections: TERMS },
  privacy: { title: 'Privacy', sections: PRIVACY },
};

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

async function loadLicenseNotices(): Promise<LicenseNotice[]> {
  return (await import('../../assets/licenses.json')).default;
}

function LicenseList({ onBack }: { onBack: () => void }) {
  const insets = useSafeAreaInsets();
  const { result, retry } = useAsyncResult(loadLicenseNotices);
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  const closeNotice = () => setOpenNotice(null);
  return (
    <PageBackground>
      <TopBar title="Licenses" onBack={onBack} />
      <PageList
        data={result.status === 'loaded' ? result.value : []}
        keyExtractor={notice => notice.name}
        renderItem={({ item }) => (
          <RowCard>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenNotice(item)}
            />
          </RowCard>
        )}
        ListEmptyComponent={
          result.status === 'failed' ? (
            <MessageState
              icon={FileX}
              title="Couldn’t open the licenses"
              message="Give it another try."
              action={{ label: 'Retry', onPress: retry }}
            />
          ) : (
            <LoadingBlocks label="Loading licenses" heights={[64, 64, 64]} />
          )
        }
        bottomPadding={insets.bottom + SPACING.xl}
      />
      {openNotice && (
        <ModalLayer label={openNotice.name} onClose={closeNotice}>
          <SheetPanel title={openNotice.name} onClose={closeNotice}>
            <AppText variant="caption">{openNotice.text}</AppText>
          </SheetPanel>
        </ModalLayer>
      )}
    </PageBackground>
  );
}

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>) {
  const { documentName } = route.params;
  if (documentName === 'licenses') {
    return <LicenseList onBack={navigation.goBack} />;
  }
  const { title, sections } = DOCUMENTS[documentName];
  return (
    <StackPage topBar={{ title, onBack: navigation.goBack }}>
      <Card>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={layout.tightStack}>
            <AppText role="heading" variant="label">
              {heading}
            </AppText>
            <AppText color="textMuted">{text}</AppText>
          </View>
        ))}
      </Card>
    </StackPage>
  );
}
