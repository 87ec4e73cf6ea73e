export interface TcpClient {}

export interface BluetoothClient {}
