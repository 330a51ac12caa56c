import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { ColorPicker, MEMBER_COLORS } from './ColorPicker';
import { sendFamilyWrite } from './requests';
import { MAX_DISPLAY_NAME_LENGTH } from './types';

import {
  Avatar,
  Card,
  EditorScreen,
  EmojiGrid,
  FieldGroup,
  MissingRecordScreen,
  TextField,
  useZodForm,
} from '@/components';
import type { Member } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation';
import { integerText, requiredText } from '@/lib/validation';
import { updateRecord } from '@/store/mutations';
import { useActiveMembers, useCurrentMember, useRecord } from '@/store/records';

const MIN_BIRTH_YEAR = 1900;
const PERSON_EMOJIS =
  '👩 👨 🧔 👵 👴 👧 👦 👶 🦊 🐻 🐼 🦉 🦖 🦄 🐙 🦋 🐝 🐬 🌻 🌈 🚀 ⚽ 🎸 🎨'.split(' ');
const PET_EMOJIS = '🐶 🐱 🐰 🐹 🐭 🐦 🦜 🐠 🐢 🦎 🐴 🐔'.split(' ');

type Profile = Pick<Member, 'display_name' | 'color' | 'emoji' | 'birth_year'>;

function createSchema() {
  return z.object({
    display_name: requiredText(MAX_DISPLAY_NAME_LENGTH),
    birth_year: integerText(MIN_BIRTH_YEAR, new Date().getFullYear(), { isOptional: true }),
    color: z.enum(MEMBER_COLORS),
    emoji: z.string(),
  });
}

export function MemberEditorScreen({ route: { params } }: ScreenProps<'MemberEditor'>) {
  return 'role' in params ? <NewMember role={params.role} /> : <ExistingMember {...params} />;
}

function NewMember({ role }: { role: 'child' | 'pet' }) {
  const { t } = useTranslation();
  const usedColors = useActiveMembers().map(({ color }) => color);
  // One id for all attempts, so that a retry after a lost response adds no second member.
  const [id] = useState(randomUUID);
  return (
    <ProfileEditor
      title={t(role === 'pet' ? 'members.addPet' : 'members.addChild')}
      isPet={role === 'pet'}
      profile={{
        display_name: '',
        birth_year: null,
        color: MEMBER_COLORS.find((color) => !usedColors.includes(color)) ?? 'teal',
        emoji: role === 'pet' ? '🐶' : '🐻',
      }}
      onSave={(profile) => sendFamilyWrite('post', 'members', { body: { ...profile, id, role } })}
    />
  );
}

function ExistingMember({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const [member] = useState(useRecord('members', memberId));
  if (!member) return <MissingRecordScreen />;
  return (
    <ProfileEditor
      title={t('members.editProfile')}
      isPet={member.role === 'pet'}
      profile={member}
      onSave={(profile) =>
        updateRecord('members', member, profile, { label: profile.display_name })
      }
    />
  );
}

interface ProfileEditorProps {
  title: string;
  isPet: boolean;
  profile: Profile;
  onSave(profile: Profile): unknown;
}

function ProfileEditor({ title, isPet, profile, onSave }: ProfileEditorProps) {
  const { t } = useTranslation();
  const isChildViewer = useCurrentMember().role === 'child';
  const [schema] = useState(createSchema);
  const form = useZodForm(schema, { ...profile, birth_year: String(profile.birth_year ?? '') });
  const { control } = form;
  const [display_name, color, emoji] = useWatch({
    control,
    name: ['display_name', 'color', 'emoji'],
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={({ birth_year, ...values }) =>
        onSave({ ...values, birth_year: birth_year === '' ? null : parseInt(birth_year, 10) })
      }
    >
      <View style={styles.preview}>
        <Avatar member={{ display_name, color, emoji }} size={80} />
      </View>
      {!isChildViewer && (
        <Card>
          <TextField
            control={control}
            name="display_name"
            label={t('members.name')}
            isTitle
            autoFocus={profile.display_name === ''}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="birth_year"
            icon="gift-outline"
            label={t('members.birthYear')}
            placeholder={t('members.optional')}
            inputMode="numeric"
            maxLength={4}
          />
        </Card>
      )}
      <Card>
        <FieldGroup label={t('members.color')}>
          <Controller
            control={control}
            name="color"
            render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
          />
        </FieldGroup>
        <FieldGroup label={t('members.emoji')}>
          <Controller
            control={control}
            name="emoji"
            render={({ field }) => (
              <EmojiGrid
                emojis={isPet ? PET_EMOJIS : PERSON_EMOJIS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </FieldGroup>
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
