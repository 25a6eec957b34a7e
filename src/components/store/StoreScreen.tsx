import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode, type AppError } from '@/lib/errors';
import { getAdFreeStatus, type PurchaseStatus } from '@/lib/purchase';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const BENEFITS = ['noBanner', 'restorable'] as const;
const STATUS_TONES = { paid: 'success', pending: 'info', refunded: 'warning' } as const;

type StoreOperation = 'buy' | 'restore';

export function StoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { purchases, buyAdFree, restorePurchases, refreshPurchases } = useAppStore(
    createPurchaseStore,
    (state) => state,
  );
  const status = getAdFreeStatus(purchases);
  const [lastOperation, setLastOperation] = useState<StoreOperation>();
  const { run, isPending, error } = useAsyncAction((operation: StoreOperation) => {
    setLastOperation(operation);
    return operation === 'buy' ? buyAdFree() : restorePurchases();
  });

  useEffect(() => void refreshPurchases(), [refreshPurchases]);

  return (
    <Screen>
      <Header title={t('store.title')} />
      <ScrollView contentContainerClassName="grow items-center justify-center p-4">
        <Logo />
        <Text role="heading" variant="title" className="mt-6 text-center">
          {t('store.product')}
        </Text>
        <Text color="muted" className="mt-1.5 text-center">
          {t('store.terms')}
        </Text>
        <View className="mt-6 w-full max-w-md gap-3 rounded-xl border border-border bg-card p-4">
          {BENEFITS.map((benefit) => (
            <View key={benefit} className="flex-row gap-2.5">
              <Icon icon={CheckLine} color="success" />
              <Text className="flex-1">{t(`store.benefits.${benefit}`)}</Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="gap-2 px-4 pt-2 pb-4">
        <PurchaseBanner status={status} error={error} />
        {status !== 'paid' && (
          <Button
            label={t('store.buy')}
            disabled={isPending || status === 'pending'}
            loading={isPending && lastOperation === 'buy'}
            onPress={() => run('buy')}
          />
        )}
        <Button
          variant="ghost"
          label={t('store.restore')}
          disabled={isPending}
          loading={isPending && lastOperation === 'restore'}
          onPress={() => run('restore')}
        />
      </View>
    </Screen>
  );
}

function PurchaseBanner({
  status,
  error,
}: {
  status: PurchaseStatus | null;
  error: AppError | null;
}): ReactNode {
  const { t } = useTranslation();
  if (error)
    return (
      <Banner
        tone={hasErrorCode(error, 'NOTHING_TO_RESTORE') ? 'info' : 'error'}
        message={describeError(error)}
      />
    );
  if (status === null || status === 'refused') return null;
  return (
    <Banner
      tone={STATUS_TONES[status]}
      title={t(`store.${status}.title`)}
      message={t(`store.${status}.message`)}
    />
  );
}
