import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HapticTab } from '@/components/ui/haptic-tab';
import { Icon } from '@/components/ui/icon';
import { useThemeColors } from '@/hooks/useThemeColors';

const TAB_BAR_HEIGHT = 54;

const TABS = [
	{ name: 'index', title: 'Home', icon: 'search' },
	{ name: 'bookmarks', title: 'Bookmarks', icon: 'bookmark' },
	{ name: 'planner', title: 'Planner', icon: 'calendar' },
	{ name: 'benefits', title: 'Benefits', icon: 'shield-checkmark' },
	{ name: 'account', title: 'Account', icon: 'person-circle' },
];

function TabIcon({ icon, isFocused }) {
	return isFocused ? (
		<Icon name={icon} size={24} color="link" />
	) : (
		<Icon name={`${icon}-outline`} size={24} />
	);
}

export default function TabsLayout() {
	const colors = useThemeColors();
	const insets = useSafeAreaInsets();

	return (
		<Tabs
			screenOptions={{
				headerShown: false,
				tabBarButton: (props) => <HapticTab {...props} />,
				tabBarInactiveTintColor: colors['muted-foreground'],
				tabBarAllowFontScaling: false,
				tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			{TABS.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
					}}
				/>
			))}
		</Tabs>
	);
}
