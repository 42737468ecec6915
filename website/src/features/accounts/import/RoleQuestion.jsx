import { GraduationCap, Presentation, Users } from 'lucide-react';

import { Button, EmptyState } from '../../../components/index.js';

export default function RoleQuestion({ onChoose }) {
  return (
    <EmptyState
      icon={Users}
      title="Who is in this file?"
      message="It has no Role column, so everyone in it gets the role that you choose."
    >
      <Button variant="secondary" icon={GraduationCap} onClick={() => onChoose('student')}>
        Students
      </Button>
      <Button variant="secondary" icon={Presentation} onClick={() => onChoose('teacher')}>
        Teachers
      </Button>
    </EmptyState>
  );
}
