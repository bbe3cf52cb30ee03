import type { InstanceEditor } from '@multipush/client/channels/use-instance-form';
import { useRequestPreview } from '@multipush/client/channels/use-request-preview';
import { useChannelWords } from '@multipush/client/channels/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Banner } from '../../../ui/Banner.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Loading } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { SettingField } from './SettingField.tsx';

export function CustomRequest({ editor }: { editor: InstanceEditor }) {
  const t = useChannelWords();
  const { fields, isOpen, open } = editor.advanced;
  if (fields.length === 0) return null;
  if (!isOpen) {
    const arrow = <Icon icon={ChevronDown} size={16} />;
    return (
      <Group>
        <Row
          title={t('customRequest')}
          subtitle={t('customRequestHint')}
          chevron={false}
          trailing={arrow}
          onPress={open}
        />
      </Group>
    );
  }
  return (
    <Group padded title={t('customRequest')}>
      {fields.map((field) => (
        <SettingField key={field.name} field={field} editor={editor} />
      ))}
      <Fieldset label={t('preview')}>
        <Preview editor={editor} />
      </Fieldset>
    </Group>
  );
}

function Preview({ editor }: { editor: InstanceEditor }) {
  const { request, fault } = useRequestPreview(editor);
  if (fault) return <Banner text={fault} />;
  return request ? <CodeBlock wrap>{request}</CodeBlock> : <Loading />;
}
