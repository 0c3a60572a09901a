import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('char', { name: 'email_hash' })
  emailHash!: string;

  @Column('char', { name: 'code_hash' })
  codeHash!: string;

  @Column('int', { name: 'attempt_count' })
  attemptCount!: number;

  @Column('datetime', { name: 'expires_at', precision: 3 })
  expiresAt!: Date;
}
