/** Android derives the code from a class name, which plugins/withExceptionNames keeps from R8. */
export function hasNativeErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code))
}
