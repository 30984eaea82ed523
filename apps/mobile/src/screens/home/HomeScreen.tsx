import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { Screen, ScrollContent } from '../../components/ui/Screen';
import { DatasetFooter } from './DatasetFooter';
import { HomeActions } from './HomeActions';
import { HomeHeader } from './HomeHeader';
import { NationalTiles } from './NationalTiles';
import { PersonalSection } from './PersonalSection';
import { YourAreaSection } from './YourAreaSection';

export function HomeScreen(): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const areaSectionY = useRef(0);
  return (
    <Screen header={<HomeHeader />} footer={<HomeActions />}>
      <ScrollContent ref={scrollView}>
        <NationalTiles />
        <PersonalSection />
        <View
          onLayout={(event) => {
            areaSectionY.current = event.nativeEvent.layout.y;
          }}
        >
          <YourAreaSection
            scrollIntoView={() =>
              scrollView.current?.scrollTo({ y: areaSectionY.current, animated: false })
            }
          />
        </View>
        <DatasetFooter />
      </ScrollContent>
    </Screen>
  );
}
