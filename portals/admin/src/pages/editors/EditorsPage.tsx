import InviteIcon from '@mui/icons-material/PersonAddAltRounded';
import { Button, Stack } from '@mui/material';
import type { EditorSummary } from '@rambla/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useEditors } from '../../api/editors';
import { useSession } from '../../api/session';
import { PageHeader } from '../../components/PageHeader';
import { QueryGate } from '../../components/QueryGate';
import { Section } from '../../components/Section';
import { EditorRow } from './EditorRow';
import { InviteEditorDialog } from './InviteEditorDialog';
import { RemoveEditorDialog } from './RemoveEditorDialog';

export function EditorsPage(): ReactElement {
  const currentEditorId = useSession().data?.editor.id;
  const [isInviting, setIsInviting] = useState(false);
  const [editorToRemove, setEditorToRemove] = useState<EditorSummary>();

  function renderSection(title: string, description: string, editors: EditorSummary[]): ReactNode {
    if (editors.length === 0) return null;
    return (
      <Section title={title} description={description}>
        <Stack component="ul" sx={{ gap: 1, m: 0, p: 0 }}>
          {editors.map((editor) => (
            <EditorRow
              key={editor.id}
              editor={editor}
              isCurrentEditor={editor.id === currentEditorId}
              onRemove={setEditorToRemove}
            />
          ))}
        </Stack>
      </Section>
    );
  }

  return (
    <>
      <PageHeader
        title="Editors"
        subtitle="The people who can sign in to this back office."
        actions={
          <Button
            variant="contained"
            startIcon={<InviteIcon />}
            onClick={() => setIsInviting(true)}
          >
            Invite an editor
          </Button>
        }
      />
      <QueryGate query={useEditors()}>
        {({ editors }) => (
          <>
            {renderSection(
              'Team',
              'Every editor can change all content, and invite or remove the others.',
              editors.filter(({ status }) => status === 'active'),
            )}
            {renderSection(
              'Invitations',
              'These people haven’t chosen a password yet.',
              editors.filter(({ status }) => status !== 'active'),
            )}
          </>
        )}
      </QueryGate>
      {isInviting && <InviteEditorDialog onClose={() => setIsInviting(false)} />}
      {editorToRemove && (
        <RemoveEditorDialog editor={editorToRemove} onClose={() => setEditorToRemove(undefined)} />
      )}
    </>
  );
}
