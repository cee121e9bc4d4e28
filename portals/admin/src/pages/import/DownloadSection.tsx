import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button, Stack } from '@mui/material';
import { SPREADSHEET_FORMATS } from '@rambla/core';
import type { ReactElement } from 'react';
import { API_BASE_PATH } from '../../api/client';
import { Section } from '../../components/Section';

interface DownloadSectionProps {
  title: string;
  description: string;
  path: string;
}

const FORMAT_LABELS = { xlsx: 'Excel', csv: 'CSV' };

export function DownloadSection(props: Readonly<DownloadSectionProps>): ReactElement {
  const { title, description, path } = props;
  return (
    <Section title={title} description={description}>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        {SPREADSHEET_FORMATS.map((format) => (
          <Button
            key={format}
            download
            href={`${API_BASE_PATH}${path}?format=${format}`}
            variant="outlined"
            startIcon={<DownloadIcon />}
          >
            {FORMAT_LABELS[format]}
          </Button>
        ))}
      </Stack>
    </Section>
  );
}
