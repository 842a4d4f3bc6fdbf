import { screen } from '@testing-library/react-native';
import PurchaseActions from '../../../components/Checkout/PurchaseActions';
import { renderWithProviders } from '../../support/renderApp';

test.each([
    ['active', 0],
    ['invalidRequest', 1],
])('the outcome %s shows %i refusal notices', (outcome, expectedCount) => {
    renderWithProviders(<PurchaseActions checkout={{ priceQuery: { data: '$29.99' }, outcome }} />);
    expect(screen.queryAllByText(/couldn't confirm/)).toHaveLength(expectedCount);
});
