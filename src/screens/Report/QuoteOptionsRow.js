import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {
  formatReportDate,
  getQuoteDetails,
} from '../../domain/report/quoteDetails';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { ROUTES } from '../../navigation/routes';
import QuoteDetailsSheet from './QuoteDetailsSheet';

export default function QuoteOptionsRow({ project }) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const businessName = useSettingsStore(state => state.business.name);
  const [isEditing, setIsEditing] = useState(false);
  const quote = getQuoteDetails(project, new Date());
  const validUntil = formatReportDate(quote.validUntil, locale);

  return (
    <>
      <Section>
        <ListRow
          icon={CalendarDays}
          tone={quote.isExpired ? 'amber' : 'blue'}
          title={`Quote ${quote.number}`}
          subtitle={`${quote.isExpired ? 'Expired' : 'Valid until'} ${validUntil}`}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
        {!businessName && (
          <ListRow
            icon={Store}
            tone="amber"
            title="Add your name and logo"
            hasChevron
            onPress={() => navigation.navigate(ROUTES.businessSettings)}
          />
        )}
      </Section>
      {isEditing && (
        <QuoteDetailsSheet
          projectId={project.id}
          quote={quote}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
