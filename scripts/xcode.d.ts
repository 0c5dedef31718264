declare module 'xcode' {
  interface ProjectObject {
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    files?: { value: string }[];
    buildSettings?: Record<string, unknown>;
  }

  interface Project {
    parseSync(): Project;
    /** Objects by type and ID. A key with the suffix `_comment` holds a string. */
    hash: {
      project: { objects: Record<string, Record<string, ProjectObject>> };
    };
  }

  const xcode: { project(path: string): Project };
  export default xcode;
}
