import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';

export default function ProBenefits() {
  return (
    <Section>
      <ListRow
        icon={InfinityIcon}
        title="Unlimited projects"
        subtitle="Keep every job, from quote to install"
      />
      <ListRow
        icon={FileText}
        title="PDF reports to print and share"
        subtitle="A customer quote and an installer copy"
      />
      <ListRow
        icon={Box}
        title="3D views in your reports"
        subtitle="Show the new floor before it is laid"
      />
    </Section>
  );
}
