import { Button, type ButtonProps } from '@mui/material';
import { useRef, type ReactElement } from 'react';

interface FileButtonProps extends ButtonProps {
  onFileChosen: (file: File) => void;
}

export function FileButton({ onFileChosen, ...props }: Readonly<FileButtonProps>): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...props} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept=".xlsx,.csv,.tsv,.txt,.json"
        data-testid="import-file-input"
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onFileChosen(file);
          // Otherwise choosing the same file again, once corrected, fires no event.
          target.value = '';
        }}
      />
    </>
  );
}
