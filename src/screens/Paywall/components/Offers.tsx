import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { OptionCard } from '../../../components/Buttons/OptionCard';
import type { Product } from '../../../services/BillingService';

export const priceOf = (product: Product) =>
  product.kind === 'lifetime'
    ? product.price
    : `${product.price} a ${product.period}`;

const termsOf = (product: Product) =>
  product.kind === 'lifetime'
    ? 'One payment. It never renews.'
    : `Renews every ${product.period} until you cancel in your store account, at least a day before renewal.`;

interface Props {
  products: Product[];
  chosen: Product;
  onChoose(id: string): void;
}

export function Offers({ products, chosen, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label="Ways to get Pro" style={styles.offers}>
      {products.map(product => (
        <OptionCard
          key={product.id}
          testID={`offer-${product.kind}`}
          chosen={product === chosen}
          onPress={() => onChoose(product.id)}
        >
          <View style={styles.words}>
            <AppText variant="strong">
              {product.kind === 'lifetime' ? 'Lifetime' : 'Subscription'} ·{' '}
              {priceOf(product)}
            </AppText>
            <AppText variant="note" tone="muted">
              {termsOf(product)}
            </AppText>
          </View>
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { gap: 12 },
  words: { flex: 1, gap: 2 },
});
