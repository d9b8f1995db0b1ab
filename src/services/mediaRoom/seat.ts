import type { ErrorCode, IceServer, Signal } from '@hemstund/contract';
import { randomUUID } from 'expo-crypto';
import { socket, type SocketEvent } from '../socket';
import { advance, type CallEvent, type Command, NEW_CALL } from './callMachine';
import { Link } from './link';

/** Any other refusal is passing, and the call enters again. */
const FINAL_REFUSALS: ErrorCode[] = ['not_found', 'forbidden', 'visit_changed'];

/** This device's place in a visit's room. It feeds the state machine, and carries out its commands. */
export class Seat {
  call = NEW_CALL;
  link: Link | null = null;

  private readonly address;
  private iceServers: IceServer[] = [];

  constructor(
    visitId: string,
    private readonly onChange: () => void,
  ) {
    this.address = { visitId, seatKey: randomUUID() };
  }

  dispatch(event: CallEvent): void {
    const [call, ...commands] = advance(this.call, event, performance.now());
    this.call = call;
    for (const command of commands) this.carryOut(command, event);
    this.onChange();
  }

  async tick(): Promise<void> {
    await this.link?.measure(performance.now());
    this.dispatch({ type: 'tick' });
  }

  hear(event: SocketEvent): void {
    if ('seatKey' in event && event.seatKey !== this.address.seatKey) return;
    if ('visitId' in event && event.visitId !== this.address.visitId) return;

    switch (event.type) {
      case 'welcome':
        return this.dispatch({ type: 'socketBack' });
      case 'room.state':
        this.iceServers = event.iceServers;
        return this.dispatch({ ...event, type: 'room' });
      case 'room.signal':
        return this.hearSignal(event.signal);
      case 'room.taken':
        return this.dispatch({ type: 'end', cause: 'taken_over' });
      case 'call.ended':
        return this.dispatch({
          type: 'end',
          cause: event.cause === 'hung_up' ? 'other_hung_up' : event.cause,
        });
      case 'refused':
        if (event.message !== 'room.enter' || !FINAL_REFUSALS.includes(event.code)) return;
        return this.dispatch({ type: 'end', cause: 'refused' });
    }
  }

  private hearSignal(signal: Signal): void {
    if (signal.kind === 'ask') return this.dispatch({ type: 'asked' });
    if (signal.kind === 'offer') this.dispatch({ type: 'offered', linkId: signal.linkId });
    if (signal.linkId === this.link?.linkId) this.link.receive(signal);
  }

  private carryOut(command: Command, cause: CallEvent): void {
    switch (command) {
      case 'enter':
        return socket.send({ type: 'room.enter', ...this.address, resume: this.call.side !== null });
      case 'leave':
        return this.leave();
      case 'checkSocket':
        return socket.check();
      case 'ask':
        return this.signal({ kind: 'ask' });
      case 'offer':
        return this.replaceLink(randomUUID()).offer();
      case 'answer':
        if (cause.type === 'offered') this.replaceLink(cause.linkId);
        return;
      case 'dropLink':
        this.link?.close();
        this.link = null;
    }
  }

  /** The socket may be down, or dead without knowing it, so the next one repeats the goodbye. */
  private leave(): void {
    const sayGoodbye = () => socket.send({ type: 'room.leave', ...this.address });
    sayGoodbye();
    const stop = socket.subscribe(({ type }) => {
      if (type !== 'welcome') return;
      stop();
      sayGoodbye();
    });
  }

  private signal(signal: Signal): void {
    socket.send({ type: 'room.signal', ...this.address, signal });
  }

  private replaceLink(linkId: string): Link {
    this.link?.close();
    this.link = new Link(linkId, this.iceServers, {
      onSignal: (signal) => this.signal(signal),
      onHeard: () => this.dispatch({ type: 'heard' }),
    });
    return this.link;
  }
}
