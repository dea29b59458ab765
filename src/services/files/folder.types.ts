/** A folder of text files. Every call is synchronous, and throws when it fails. */
export interface Folder {
  list(): string[];
  /** Where the platform keeps it. */
  modifiedAt(name: string): number | undefined;
  exists(name: string): boolean;
  read(name: string): string;
  write(name: string, text: string): void;
  /** The target must not exist. */
  move(name: string, target: string): void;
  remove(name: string): void;
  uri(name: string): string;
}
