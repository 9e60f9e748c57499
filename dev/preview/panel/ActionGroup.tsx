import { type PropsWithChildren, type ReactNode, useState } from "react";

export interface Action {
  label: string;
  /** May resolve to a sentence that reports the result. */
  run(): Promise<string | void> | string | void;
}

interface ActionGroupProps extends PropsWithChildren {
  title: string;
  actions: Action[];
}

/** A row of buttons, with the result or the error of the last one. */
export function ActionGroup({ title, actions, children }: ActionGroupProps): ReactNode {
  const [result, setResult] = useState("");

  async function runAction({ run }: Action): Promise<void> {
    try {
      setResult((await run()) ?? "");
    } catch (error) {
      setResult(String(error));
    }
  }

  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
      <div className="row">
        {actions.map((action) => (
          <button key={action.label} onClick={() => runAction(action)}>
            {action.label}
          </button>
        ))}
      </div>
      <output>{result}</output>
    </fieldset>
  );
}
