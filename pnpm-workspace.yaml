packages:
  - apps/*
  - packages/*
  - infra
  - e2e
  - bench

allowBuilds:
  "@parcel/watcher": false
  esbuild: true
  sharp: true

# The lock file pins every version, so a waiting period adds nothing.
minimumReleaseAge: 0

overrides:
  # A peer of react-native-worklets that would otherwise float past our React Native.
  "@react-native/metro-config": 0.88.1
