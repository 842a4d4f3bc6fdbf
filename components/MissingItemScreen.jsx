import SearchX from 'lucide-react-native/icons/search-x';
import DetailScreen from './DetailScreen';
import EmptyState from './EmptyState';
import FormScrollView from './FormScrollView';
import QueryPlaceholder from './QueryPlaceholder';

/** The detail screen of an item that is not in `query`'s list: loading, failed or not found. */
export default function MissingItemScreen({ query, title, backHref }) {
    return (
        <DetailScreen title={title} backHref={backHref}>
            <FormScrollView>
                {query.isSuccess && !query.isFetching ? (
                    <EmptyState
                        icon={SearchX}
                        title={`${title} not found`}
                        message="It may have been removed on another device."
                    />
                ) : (
                    <QueryPlaceholder query={query} rowHeights={[120, 280]} />
                )}
            </FormScrollView>
        </DetailScreen>
    );
}
