<paths>
    <!-- react-native-passkit-wallet writes each pass to the root of the cache directory. -->
    <cache-path name="passes" path="." />
</paths>
