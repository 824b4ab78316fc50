import History from 'lucide-react-native/icons/history';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/Feedback/ConfirmDialog';
import EmptyState from '../../components/Feedback/EmptyState';
import OfflineBanner from '../../components/Feedback/OfflineBanner';
import QueryContent from '../../components/Feedback/QueryContent';
import { useToast } from '../../components/Feedback/useToast';
import CardRow from '../../components/Layout/CardRow';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import LegalLinks from '../../components/Pro/LegalLinks';
import AppText from '../../components/Text/AppText';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useIsSignedIn, useServices } from '../../runtime/RuntimeContext';
import {
  useAccount,
  useDeleteAccount,
  useSignOut,
} from '../../store/api/accountApi';
import PlanCard from './PlanCard';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const isSignedIn = useIsSignedIn();
  const account = useAccount();

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      <ScrollContent onRefresh={isSignedIn ? account.refetch : undefined}>
        <OfflineBanner />
        {isSignedIn ? (
          <>
            <QueryContent query={account} skeleton="row" isInline>
              {data => <PlanCard account={data} />}
            </QueryContent>
            <AccountMenu isPro={Boolean(account.data?.aiUseLimit)} />
          </>
        ) : (
          <EmptyState
            icon={UserRound}
            title={t('account.signInTitle')}
            hint={t('account.signInHint')}
            action={{
              label: t('signIn.title'),
              onPress: () => navigation.navigate('SignIn'),
            }}
          />
        )}
        <LegalLinks />
        <AppText
          variant="caption"
          tone="secondary"
          className="-mt-3 text-center"
        >
          {t('account.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

interface AccountMenuProps {
  isPro: boolean;
}

function AccountMenu({ isPro }: AccountMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const signOut = useSignOut();
  const { mutateAsync: deleteAccount } = useDeleteAccount();
  const deleteDialog = useDisclosure();

  return (
    <>
      <CardRow
        icon={Trophy}
        title={t('leagues.title')}
        onPress={() => navigation.navigate('Leagues')}
      />
      <CardRow
        icon={History}
        title={t('history.title')}
        onPress={() => navigation.navigate('History')}
      />
      <CardRow
        icon={LogOut}
        iconTone="secondary"
        title={t('account.signOut')}
        onPress={() => {
          signOut();
          toast.showSuccess(t('account.signedOut'));
        }}
      />
      <CardRow
        icon={Trash}
        iconTone="negative"
        title={t('account.delete')}
        onPress={deleteDialog.open}
      />
      <ConfirmDialog
        disclosure={deleteDialog}
        title={t('account.deleteTitle')}
        body={t(isPro ? 'account.deleteBodyPro' : 'account.deleteBody')}
        confirmLabel={t('account.confirmDelete')}
        onConfirm={() =>
          deleteAccount().then(
            () => toast.showSuccess(t('account.deleted')),
            toast.showError,
          )
        }
      />
    </>
  );
}
