import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTabBar } from '@/components/home/HomeTabBar';
import { Introduction } from '@/components/introduction/Introduction';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { Screen } from '@/components/ui/Screen';
import { useIntroduction } from '@/hooks/use-settings';

export default function TabsLayout() {
  const introduction = useIntroduction();
  return (
    <>
      <View collapsable={false} aria-hidden={introduction.isVisible} style={styles.home}>
        <Screen>
          <SelectionHeader>
            <HomeHeader />
          </SelectionHeader>
          <Tabs
            tabBar={(props) => <HomeTabBar {...props} />}
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
          >
            <Tabs.Screen name="index" options={{ title: 'Active' }} />
            <Tabs.Screen name="digest" options={{ title: 'Digest' }} />
            <Tabs.Screen name="buckets" options={{ title: 'Buckets' }} />
            <Tabs.Screen name="tags" options={{ title: 'Tags' }} />
            <Tabs.Screen name="archive" options={{ title: 'Archive' }} />
          </Tabs>
        </Screen>
      </View>
      {introduction.isVisible && (
        <View style={StyleSheet.absoluteFill}>
          <Introduction onFinish={introduction.dismiss} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ home: { flex: 1 } });
