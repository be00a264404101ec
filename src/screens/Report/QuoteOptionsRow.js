import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import {
  formatReportDate,
  getQuoteDetails,
} from '../../domain/report/quoteDetails';
import { useEstimate } from '../../hooks/useEstimate';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import QuoteDetailsSheet from './QuoteDetailsSheet';

export default function QuoteOptionsRow({ project }) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const businessName = useSettingsStore(state => state.business.name);
  const [isEditing, setIsEditing] = useState(false);
  const { totals } = useEstimate(project);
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
        {totals && !totals.isComplete && (
          <ListRow
            icon={Tag}
            tone="amber"
            title={`Add ${formatCount(totals.unpricedCharges.length, 'missing price')}`}
            hasChevron
            onPress={() =>
              navigation.popTo(ROUTES.estimate, { projectId: project.id })
            }
          />
        )}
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
