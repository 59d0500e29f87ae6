import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Screen, Segmented } from '../../components';
import { ResultList, ResultMap } from '../../components/explore';
import { PlacePicker } from '../../components/places';
import { useSearchResults } from '../../hooks/useSearchResults';
import { searchAround, useSearch } from '../../stores/search';
import { styles } from './styles/Explore.styles';

export default function Explore({ navigation }) {
    const { t } = useTranslation('explore');
    const { search, recentPlaces, restored } = useSearch();
    const results = useSearchResults();
    const [layout, setLayout] = useState('list');
    const [isPicking, setIsPicking] = useState(false);
    const Results = layout === 'map' ? ResultMap : ResultList;

    const layouts = [
        { value: 'list', label: t('layout.list'), icon: 'list' },
        { value: 'map', label: t('layout.map'), icon: 'map-outline' },
    ];
    return (
        <Screen
            title={t('tabs.Explore')}
            scroll={false}
            compact={isPicking || layout === 'map'}
            actions={<Segmented label={t('layout.label')} options={layouts} value={layout} onChange={setLayout} />}
        >
            <ScrollView
                scrollEnabled={isPicking}
                keyboardShouldPersistTaps="always"
                automaticallyAdjustKeyboardInsets
                style={!isPicking && styles.closedPicker}
                contentContainerStyle={styles.picker}
            >
                <PlacePicker
                    clearable
                    label={t('place.label')}
                    placeholder={t('place.label')}
                    value={search.place}
                    recent={recentPlaces}
                    showsShortcuts={restored && !search.place && layout === 'list'}
                    onChange={searchAround}
                    onOpenChange={setIsPicking}
                />
            </ScrollView>
            {restored && !isPicking && (
                <View style={styles.results}>
                    <Results
                        search={search}
                        results={results}
                        onOpen={({ id }) => navigation.navigate('ProviderProfile', { providerId: id })}
                    />
                </View>
            )}
        </Screen>
    );
}
