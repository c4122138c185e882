subskill: 'Command of Evidence: Textual'
questions:
  - id: cet-026
    difficulty: hard
    topic: karst sinkholes
    passage: |-
      In karst terrain, sinkholes can open when soil collapses into cavities in the underlying limestone. In one farming district, collapses cluster just after hard frosts, during which growers pump groundwater and spray it on their crops to prevent damage. Hydrologist Mina Shrestha attributes the pattern to the resulting drop in the water table, which deprives the cavities’ roofs of buoyant support. Her colleague Luc Perrin regards that drop as incidental, arguing that the sprayed water, by saturating the soil on which it lands, makes the roofs too heavy to stand.
    stem: |-
      Which finding, if true, would most directly weaken Perrin’s explanation without also weakening Shrestha’s?
    choices:
      - text: 'Collapses increased just as sharply after frosts during which a regional power failure had kept all of the growers’ pumps from running.'
        mistake: |-
          This does hurt Perrin, since nothing was sprayed. But idle pumps also leave the water table alone, so these collapses are equally hard for Shrestha to explain.
      - text: 'Collapses increased just as sharply on farms that were sprayed with river water and lay beyond the area where the water table fell.'
        mistake: |-
          This separates the two causes, but in Perrin’s favor. Collapses followed soaking even where the water table held steady, which is a problem for Shrestha.
      - text: 'Collapses increased most sharply on the farms whose wells had supplied the greatest volume of water to their fields during the frosts.'
        mistake: |-
          The mention of wells suggests Shrestha’s view. But these farms both removed the most groundwater and sprayed the most, so each researcher would predict this result.
      - text: 'Collapses increased just as sharply in the woods uphill from the farms as in the fields when the water table fell equally in both.'
        correct: true
    rationale: |-
      Pumping and spraying normally happen together, so you need a case with one and not the other. Woods uphill from the farms receive no spray or runoff, yet the water table beneath them still falls. If they collapse as often as the fields do, the weight of sprayed water adds nothing, while Shrestha’s cause remains in play.
      To decide between rival causes, look for a finding that pulls them apart.

  - id: cet-027
    difficulty: easy
    topic: 'poem: to an old atlas'
    passage: |-
      In a poem addressed to an atlas that has been in the family for three generations, the speaker observes that the book’s maps no longer match the world as it is today: ______
    stem: |-
      Which quotation from the poem most effectively illustrates the claim?
    choices:
      - text: '“Your spine has cracked, your corners curl, / and tape holds half your pages in.”'
        mistake: |-
          These lines show that the book is old and worn. A damaged book could still have accurate maps, and accuracy is what the claim concerns.
      - text: '“Your borders run where none run now; / your countries go by other names.”'
        correct: true
      - text: '“My grandmother, at nine years old, / penciled her name across your seas.”'
        mistake: |-
          This confirms that the atlas has been in the family a long time. That is background information, and it doesn’t compare the maps with today’s world.
      - text: '“On rainy days I spread you wide / and sailed a thumb around the world.”'
        mistake: |-
          The word “world” echoes the claim, but the speaker is remembering a game. Nothing here suggests that the maps have become wrong.
    rationale: |-
      The claim is that the maps are out of date. Borders that “run where none run now” and countries that have been renamed are two direct examples of the world changing while the atlas stayed the same.
      Put the claim in a few words of your own before reading the quotations. Then choose the one that shows that exact idea.

  - id: cet-028
    difficulty: medium
    topic: sunflower heliotropism
    passage: |-
      A young sunflower bends from east to west over the course of the day and then swings back during the night, so that it faces east again by dawn. The daytime movement could be simply a response to the position of the sun. The nighttime return, a botany student hypothesizes, is different: it is paced by an internal clock that runs on a cycle of roughly 24 hours, rather than being set off by the fading of the light.
    stem: |-
      Which finding, if true, would most directly support the student’s hypothesis?
    choices:
      - text: 'Plants whose lamps were switched off several hours earlier than usual began turning east several hours earlier than usual.'
        mistake: |-
          The timing is precise, which may sound like a clock. But the turn shifted along with the darkness, pointing to the very trigger that the student rejects.
      - text: 'Plants whose lamps were moved from east to west each day followed the lamps as closely as outdoor plants follow the sun.'
        mistake: |-
          This concerns the daytime movement, which the text already allows may be a response to light. The hypothesis is about the return trip.
      - text: 'Plants whose lamps were fixed overhead and left on for two days still began turning east at about the usual hour.'
        correct: true
      - text: 'Plants whose stems were tied so that they could not turn east at night grew more slowly than plants that were left free to move.'
        mistake: |-
          Slower growth suggests that the nightly turn is useful. Knowing that a movement benefits a plant doesn’t reveal what tells the plant when to make it.
    rationale: |-
      The student says that an inner clock, and not fading light, times the turn back east. The cleanest test is to take away the fading light. If plants under constant, unmoving lamps still turn on schedule, the signal must be coming from inside them.
      When a hypothesis says “this cause rather than that one,” look for the effect continuing after the rejected cause is removed.

  - id: cet-029
    difficulty: hard
    topic: Roman floor mosaics
    passage: |-
      Nearly identical scenes appear in Roman floor mosaics hundreds of kilometers apart. Some scholars credit itinerant crews who carried their repertoire from site to site; others posit pattern books that circulated among local workshops. Studying a group of such floors, archaeologist Eleni Andreou notes that a drawing can convey a composition but not the habits, acquired in apprenticeship and invisible in a finished floor, by which a crew prepares its mortar bed. Materials, being heavy, would have been obtained nearby in either case. She concludes that in this group the designs traveled without the artisans.
    stem: |-
      Which finding about the group of floors, if true, would most directly support Andreou’s conclusion?
    choices:
      - text: 'Distant floors with the same scene are made of different kinds of stone, each matching the stone in neighboring floors with unrelated scenes.'
        mistake: |-
          Local stone seems to imply local workers. But the text says that materials would have come from nearby under either theory, so the stone can’t decide the matter.
      - text: 'Distant floors with the same scene rest on differently layered beds, each resembling those under neighboring floors with unrelated scenes.'
        correct: true
      - text: 'Distant floors with the same scene rest on similarly layered beds, each differing from those under neighboring floors with unrelated scenes.'
        mistake: |-
          This uses the right kind of evidence but points the other way. If hidden working habits arrived along with the scene, the crew probably arrived too.
      - text: 'Distant floors with the same scene agree in minute details of composition, none of which appear in neighboring floors with unrelated scenes.'
        mistake: |-
          Exact copies may suggest a pattern book. Yet a single crew repeating its own repertoire would also reproduce small details, so both theories predict this.
    rationale: |-
      Andreou’s conclusion means that local workshops copied circulating drawings. A drawing carries the picture but not the method of laying the mortar bed, so the bed identifies the crew. If floors share a scene while each bed follows the custom of its own area, the design moved and the workers didn’t.
      Sort the possible evidence first: here, both theories predict similar pictures and local materials, leaving only the beds.

  - id: cet-030
    difficulty: easy
    topic: star-nosed mole touch
    passage: |-
      The star-nosed mole has a ring of 22 fleshy rays around its nostrils. As it hunts in wet soil, the mole taps these rays rapidly against whatever lies ahead. After watching a video of this behavior, a student claims that the mole recognizes food entirely by its odor and that the shape and texture of an object play no part in the mole’s decision to bite it.
    stem: |-
      Which finding, if true, would most directly weaken the student’s claim?
    choices:
      - text: 'The moles bite odorless rubber pieces that feel like worms but pass over odorless pieces that feel like pebbles.'
        correct: true
      - text: 'The moles bite smooth glass beads that smell like worms but pass over identical beads that have no scent.'
        mistake: |-
          These beads feel the same and differ only in smell. If the moles choose the scented ones, that helps the student’s claim about odor.
      - text: 'The moles find more worms in the wet soil beside streams than they find in the drier soil of nearby hillsides.'
        mistake: |-
          Wet soil is mentioned in the text, but this tells you only where hunting is best. It doesn’t identify the sense that the moles use.
      - text: 'The moles tap their rays against the ground more often when they are hungry than when they have recently eaten.'
        mistake: |-
          Tapping sounds like touch, but a hungry mole could just as well be bringing its nostrils close to sniff. The finding doesn’t show how food is recognized.
    rationale: |-
      The student says that only smell matters. If moles bite objects that have no odor but feel like worms, and ignore ones that feel like pebbles, they must be using shape or texture to decide. That is exactly what the student denies.
      A claim containing a word like “entirely” is weakened by one clear case in which something else does the job.

  - id: cet-031
    difficulty: hard
    topic: Indus Valley drains
    passage: |-
      In several cities of the Indus civilization, household drains emptied into brick channels beneath the streets. The coherence of such networks is often taken to imply that an authority planned them in advance. Archaeologist Farid Karimi argues that at one site the coherence instead emerged piecemeal, as each new household extended the channel from its downstream neighbor. He reasons that planners would have sized a channel for all the houses it was eventually to serve, whereas householders would have provided only for existing needs. Uniform bricks, he adds, were customary in public and private building alike.
    stem: |-
      Which finding about the site, if true, would most directly support Karimi’s argument?
    choices:
      - text: 'The channels’ downstream sections, as first built, were much wider than the few houses then standing required, and they were never altered.'
        mistake: |-
          A few early houses may suggest gradual growth. But spare capacity from the start means that someone anticipated later houses, which is Karimi’s sign of planning.
      - text: 'The channels’ upstream sections were built of bricks with the same proportions as those in the walls of the private houses beside them.'
        mistake: |-
          House bricks in a drain seem to point to householders. Since the same bricks were customary in public works too, the match doesn’t identify the builder.
      - text: 'The channels’ upstream sections, which served the fewest houses, were narrower than the downstream sections from the time that both were laid.'
        mistake: |-
          Varying widths can look piecemeal. Yet a channel that is wider from the outset wherever more houses will feed it is just what planners would design.
      - text: 'The channels’ downstream sections, as first built, were no wider than the upstream ones, and they were enlarged several times afterward.'
        correct: true
    rationale: |-
      A downstream section ends up carrying water from every house above it. Planners would foresee that and build it wide at the start. A householder would build it only big enough for the moment, so it would have to be enlarged as neighbors joined upstream. Narrow beginnings and repeated widening therefore fit Karimi’s account.
      Turn each side’s reasoning into a concrete prediction before you compare the findings.

  - id: cet-032
    difficulty: medium
    topic: recommendation diversity
    passage: |-
      A music streaming service introduced an optional feature that recommends songs from outside a subscriber’s usual genres. Six months later, analyst Thabo Dlamini found that subscribers who had turned the feature on were listening to nearly twice as many genres as subscribers who had left it off. The gap remained even when he counted only songs that subscribers had searched for themselves. Dlamini concluded that exposure to the recommendations had broadened the subscribers’ tastes.
    stem: |-
      Which finding, if true, would most directly weaken Dlamini’s conclusion?
    choices:
      - text: 'Subscribers who turned the feature on skipped recommended songs somewhat more often than they skipped songs they had searched for.'
        mistake: |-
          Skipping suggests that some recommendations missed. Listeners could skip many songs and still discover new genres from the rest, so the conclusion survives.
      - text: 'Subscribers who turned the feature on had searched for about as many genres in the months before as in the months after.'
        correct: true
      - text: 'Subscribers who turned the feature on spent about as many hours listening each week as did the subscribers who left the feature off.'
        mistake: |-
          “About as many” sounds like no effect, but the conclusion concerns variety. Equal listening time actually removes one rival explanation for the gap in genres.
      - text: 'Subscribers who turned the feature on but later turned it off continued to search for songs in genres that it had introduced to them.'
        mistake: |-
          Turning the feature off may look like rejection. Still seeking out the genres it introduced, though, is good evidence that these listeners’ tastes did widen.
    rationale: |-
      “Broadened” means that tastes changed, but Dlamini compared two groups at just one time. If the people who chose the feature searched just as widely before they had it, their tastes were already broad, and the recommendations didn’t create the gap.
      Whenever people sort themselves into groups, ask whether the groups differed before the supposed cause came along.

  - id: cet-033
    difficulty: hard
    topic: 'poem: footprints at low tide'
    passage: |-
      A poem follows its speaker across a tidal flat and back as the water begins to return. A critic notes that vanishing footprints conventionally prompt a lament over how little of a life endures. This speaker, the critic argues, departs from the convention without going so far as to welcome being forgotten: the speaker is untroubled by the loss of the prints because it is what allows a familiar experience to be had as though it were new.
    stem: |-
      Which quotation from the poem most effectively illustrates the critic’s argument?
    choices:
      - text: '“Take them, gray water, heel and toe, and take / my name as well. How light I feel, to think / no one who comes here new will know I came.”'
        mistake: |-
          This speaker is untroubled, and “new” echoes the claim. But the relief comes from being forgotten, the very position that the critic says the speaker stops short of.
      - text: '“Ten years I’ve crossed here. Had the sand kept count, / I’d trudge a rut by now. Come, water, come: / tomorrow I’ll be first to reach this shore.”'
        correct: true
      - text: '“Let the sea smooth them over. I have walked / this way so often that my feet could find / each rib of sand, each runnel, in the dark.”'
        mistake: |-
          Here the loss is accepted and the walk is familiar. But the walk stays familiar; nothing suggests that erasing the prints makes it feel fresh.
      - text: '“Each dawn the flat lies new, without a mark, / as though I’d never come; and so, I fear, / will lie the rooms and streets I called my own.”'
        mistake: |-
          The flat does look new, but the speaker responds with dread about leaving no trace. That is the conventional lament from which the poem supposedly departs.
    rationale: |-
      The quotation must show both acceptance of the erasure and a particular reason for it: an old experience becomes fresh. A speaker who has crossed for ten years invites the water in, because lasting prints would make “a rut,” while smooth sand lets the speaker feel like the “first” to arrive.
      When a claim gives an attitude and its reason, check both. Poetry often expresses the reason through an image.

  - id: cet-034
    difficulty: easy
    topic: nematode-trapping fungi
    passage: |-
      Certain soil fungi capture tiny worms called nematodes in sticky nets and then digest them. Building the nets takes energy, and the fungi don’t produce them all the time. While studying one such fungus, biologist Irina Sokolov proposed that it begins building nets only after a nematode has physically brushed against it.
    stem: |-
      Which finding, if true, would most directly weaken Sokolov’s proposal?
    choices:
      - text: 'The fungus builds more nets when many nematodes crawl over it than when few do.'
        mistake: |-
          More crawling means more contact. Getting more nets as a result is what Sokolov would expect, so this fits her proposal well.
      - text: 'The fungus builds nets when nematodes are nearby but are kept from reaching it.'
        correct: true
      - text: 'The fungus builds nets that hold small nematodes more securely than large ones.'
        mistake: |-
          This points out a weakness of the nets themselves. The proposal is about what makes the fungus start building, not how well the traps work.
      - text: 'The fungus builds no nets when it is grown in soil that contains no nematodes.'
        mistake: |-
          “No nets” may sound like bad news for Sokolov. Without nematodes, though, nothing brushes against the fungus, so she would predict exactly this.
    rationale: |-
      Sokolov proposes that the fungus must be touched before it builds nets. If nets appear when the worms can’t reach the fungus, then touch isn’t required. Some other signal, perhaps a chemical one, must be enough.
      To weaken a claim that something happens “only after” a certain event, find a case in which it happens without that event.

  - id: cet-035
    difficulty: medium
    topic: lichen air-quality indicators
    passage: |-
      Because lichens absorb substances directly from the air, the species growing on a city’s trees can serve as a record of pollution. In one city, sulfur dioxide levels fell decades ago, yet a sulfur-sensitive lichen that is common in forests fifty kilometers away has not returned. Officials suspect that some other pollutant is now excluding it. Ecologist Dana Benally contends that the city’s air is no longer the obstacle: the lichen simply spreads too slowly to have arrived.
    stem: |-
      Which finding, if true, would most directly support Benally’s contention?
    choices:
      - text: 'Samples of the lichen moved from one forest to another grow as well as samples that are left where they were found.'
        mistake: |-
          This shows that the lichen can survive being moved. Since none of these samples is exposed to city air, it can’t tell you whether that air is harmful.
      - text: 'Samples of the lichen kept in the city grow well in chambers of filtered air but poorly on the trees just outside.'
        mistake: |-
          The lichen does grow in the city here, but only once the air has been cleaned. That favors the officials’ suspicion of another pollutant.
      - text: 'Samples of the lichen collected in the city a century ago contain more sulfur than samples from the forests do today.'
        mistake: |-
          Old sulfur levels help explain why the lichen disappeared. Benally and the officials disagree about something else: why it is still missing now.
      - text: 'Samples of the lichen attached to trees in the city grow as well as samples attached to trees in the forests.'
        correct: true
    rationale: |-
      Benally thinks that the lichen could live in the city if only it could get there. Carrying it in by hand removes the travel problem and leaves the air as it is. If the lichen then does as well as it does in the forest, no pollutant is keeping it out.
      A strong test removes the obstacle that one side blames and checks whether the problem disappears.

  - id: cet-036
    difficulty: hard
    topic: Labanotation as art
    passage: |-
      Labanotation records dance as columns of geometric symbols, and a given movement can often be notated correctly in several ways. Curator Paola Marchetti, who is exhibiting one notator’s strikingly symmetrical scores as drawings, concedes that visual appeal alone would not make them works of graphic art, since a faithful record of a symmetrical dance will tend to be symmetrical itself. She maintains, however, that this notator chose among equally accurate options with an eye to the look of the page rather than to the convenience of the dancers who would read it.
    stem: |-
      Which finding, if true, would most directly weaken Marchetti’s claim about the notator?
    choices:
      - text: 'Where two renderings were equally accurate, the notator’s drafts show the more balanced one being discarded whenever it had proved slower to interpret in rehearsal.'
        correct: true
      - text: 'Where the notator’s pages are most symmetrical, films of the original performances show that the dancers’ movements were highly symmetrical as well.'
        mistake: |-
          This seems to explain the symmetry away, but Marchetti has already conceded it. Her claim concerns choices among accurate options, which the films don’t address.
      - text: 'Where two renderings were equally accurate, the notator’s drafts show the more familiar one being discarded whenever it had left one side of the page crowded.'
        mistake: |-
          This examines the right decisions but supports Marchetti. Giving up a form that dancers knew in order to avoid crowding puts the page’s appearance first.
      - text: 'Where the notator’s pages are most symmetrical, dancers who have learned from them have reproduced the original movements with very few errors.'
        mistake: |-
          Usable scores may seem to imply a practical motive. But Marchetti agrees that the scores are accurate, and few errors don’t show which option was more convenient or why it was chosen.
    rationale: |-
      Set aside what Marchetti concedes. Her actual claim is about priorities: given two correct ways to write a movement, the notator picked the better-looking one over the easier one. Drafts in which visual balance loses whenever it slows down a reader show the opposite priority.
      A finding can’t weaken an argument by repeating something the arguer already admits. Aim at what comes after the “however.”

  - id: cet-037
    difficulty: medium
    topic: Novgorod birchbark letters
    passage: |-
      The waterlogged soil of Novgorod, Russia, has preserved more than a thousand medieval documents scratched into birch bark, many of them notes about debts, errands, and family matters. The everyday subjects suggest that ordinary townspeople could write, but such people might instead have dictated their messages to professional scribes. After examining a set of letters sent by craftworkers, a history student argues that these particular senders did their own writing.
    stem: |-
      Which finding about the set of letters, if true, would most directly support the student’s argument?
    choices:
      - text: 'Letters from any one sender share a handwriting, even when sent years apart, that appears in no other sender’s letters.'
        correct: true
      - text: 'Letters from several unrelated senders share a handwriting, even when sent years apart, that shows signs of long practice.'
        mistake: |-
          Practiced writing may suggest skilled townspeople. But one hand serving many unrelated people is just what you would expect from a professional scribe.
      - text: 'Letters from most of the senders use informal expressions, including nicknames, that are rare in official documents.'
        mistake: |-
          Casual language feels personal, but a scribe taking dictation could record it word for word. It shows who composed a message, not who wrote it down.
      - text: 'Letters from most of the senders mention details of their trades, including prices, that few outsiders would have known.'
        mistake: |-
          Inside knowledge confirms that the messages came from craftworkers. They could have spoken those details aloud to a scribe, so the question stays open.
    rationale: |-
      The issue is whose hand scratched the letters, so the content of the messages won’t settle it. A scribe’s handwriting would turn up in letters from many customers. If each sender has one consistent handwriting that nobody else shares, the senders were most likely writing for themselves.
      Check whether the rival explanation could produce a finding just as easily. If it could, keep looking.

  - id: cet-038
    difficulty: easy
    topic: 'poem: a mended sleeve'
    passage: |-
      In a poem about a coat that the speaker’s father once repaired, the speaker indicates that the repair has made the coat more precious than it was before it was torn: ______
    stem: |-
      Which quotation from the poem most effectively illustrates the claim?
    choices:
      - text: '“I caught it on the orchard fence / and heard the sleeve rip, cuff to elbow.”'
        mistake: |-
          These lines explain how the coat was torn. They come before the repair and give no sign of how much the speaker values it afterward.
      - text: '“He sat up late beside the lamp / and squinted at the needle’s narrow eye.”'
        mistake: |-
          The father’s effort is touching, but the lines only describe him at work. They don’t say that the coat became more precious to the speaker.
      - text: '“How fine it looked the day we bought it, / the best coat in the whole shop window.”'
        mistake: |-
          The speaker admires the coat here, but as it was when new. The claim is that it became dearer after it was mended.
      - text: '“New, it was just a coat. But now / I would not trade his crooked seam for gold.”'
        correct: true
    rationale: |-
      The claim compares the coat before and after the repair. “New, it was just a coat” gives the earlier feeling, and refusing to trade the father’s seam “for gold” shows how much more it means now.
      If a claim contains a comparison such as “more than before,” the best quotation will usually show both sides of that comparison.

  - id: cet-039
    difficulty: hard
    topic: color term evolution
    passage: |-
      Many languages cover green and blue with a single basic term, and some later divide that range in two. One account holds that the division follows a practical need: once dyes and manufactured goods yield objects that differ in color alone, speakers require words to tell them apart. Another attributes it to bilingual speakers’ importing a distinction from a second language. Because trade typically brings goods and languages together, the accounts are hard to disentangle. Nevertheless, linguist Arben Hoxha argues that need, not imitation, produced the division that recently arose in one highland language.
    stem: |-
      Which finding about the highland language, if true, would most directly support Hoxha’s argument?
    choices:
      - text: 'Its new term for blue was first used in market villages, where dyed goods were more plentiful and more residents knew a second language than elsewhere.'
        mistake: |-
          The dyed goods fit Hoxha’s view, but the bilingual residents fit the other one. With both present in the same villages, the accounts remain tangled.
      - text: 'Its new term for blue was formed from a native word for sky, and the term’s range closely matches that of the word for blue in its speakers’ second language.'
        mistake: |-
          A native word seems to rule out borrowing. But the rival account concerns importing a distinction, not a word, and the matching range suggests just such imitation.
      - text: 'Its new term for blue spread as quickly among bilingual speakers who rarely handled dyed goods as among bilingual speakers who handled such goods daily.'
        mistake: |-
          This holds bilingualism steady, which is a fair test. But the goods turn out to make no difference, the opposite of what Hoxha would predict.
      - text: 'Its new term for blue was taken from the language of the merchants who introduced dyed goods, a language in which that word refers to green as well.'
        correct: true
    rationale: |-
      A borrowed word looks like imitation, but the rival account says that speakers copy a distinction. The merchants’ language uses this word for both green and blue, so the split wasn’t copied along with it. Highland speakers narrowed the word themselves after dyed goods arrived, as the need account predicts.
      Keep track of exactly what a theory says is transferred. Here, borrowing a word and borrowing a distinction are different things.

  - id: cet-040
    difficulty: easy
    topic: local newspaper closures
    passage: |-
      When the only newspaper in a small town closed, residents lost their main source of reporting on the town council. In the next council election, voter turnout was ten percentage points lower than it had been in the previous one. Political scientist Grace Lathrop claims that the loss of the newspaper caused the decline, since residents had less information about the candidates.
    stem: |-
      Which finding, if true, would most directly weaken Lathrop’s claim?
    choices:
      - text: 'Residents could name fewer council candidates after the newspaper closed than they could before.'
        mistake: |-
          Knowing less about the candidates is the very effect that Lathrop describes. This finding would make her explanation stronger, not weaker.
      - text: 'The newspaper had been losing advertisers to websites for several years before it finally closed.'
        mistake: |-
          This offers a cause, but for the wrong event. It explains why the paper closed and leaves open why fewer people voted.
      - text: 'Turnout fell just as much that year in similar towns whose local newspapers had stayed open.'
        correct: true
      - text: 'Turnout fell the most among residents who had been regular readers of the newspaper.'
        mistake: |-
          If the paper’s own readers were the ones who stopped voting, the closure looks even more responsible. That supports the claim.
    rationale: |-
      Lathrop blames the drop in voting on the newspaper’s closing. If similar towns kept their newspapers and had the same drop, something else was probably lowering turnout everywhere that year, and this town’s turnout would have fallen anyway.
      To test whether one event caused another, look for a comparable place where the first event didn’t happen.

  - id: cet-041
    difficulty: medium
    topic: Szymborska’s irony
    passage: |-
      The Polish poet Wisława Szymborska is known for treating weighty subjects with a light, ironic touch. In an essay on a selection of her poems, a student argues that this irony depends on distance. According to the student, the speakers of these poems may gently mock human vanity and error, but they do so as detached observers, exempting themselves from the failings that they notice in everyone else.
    stem: |-
      Which finding about the selected poems, if true, would most directly weaken the student’s argument?
    choices:
      - text: 'In several of the poems, the speaker recalls a personal loss in a grave tone that has no trace of irony.'
        mistake: |-
          This speaker isn’t distant, but isn’t being ironic either. The argument concerns how the irony works where it appears, so poems without it don’t test the idea.
      - text: 'In several of the poems, the speaker views people’s ambitions with the puzzlement of a visitor from another world.'
        mistake: |-
          Puzzlement may seem different from mockery. But a visitor from another world is about as detached as an observer can be, which fits the student’s reading.
      - text: 'In several of the poems, the speaker wryly lists people’s pretensions and offers the poem itself as an example.'
        correct: true
      - text: 'In several of the poems, the speaker teases ordinary people for their errors more gently than powerful people for theirs.'
        mistake: |-
          The mockery varies in strength, yet it is still aimed entirely at others. The speaker remains exempt, just as the student says.
    rationale: |-
      The student’s central point is that the ironic speakers leave themselves out of their criticism. A speaker who counts the very poem being spoken among human pretensions is still ironic but has become one of the targets. That is irony without the exemption.
      A counterexample has to fall within the claim’s territory, here the ironic poems, and then break the rule that the claim sets out.

  - id: cet-042
    difficulty: hard
    topic: permeable pavement
    passage: |-
      Permeable pavement lets rain drain through to a gravel bed, from which some seeps into the ground and the rest exits by a pipe. At one parking lot, the pipe discharges far less dissolved zinc than the rain washes into the pavement. The lot’s designers infer that the gravel captures the metal. Engineer Luis Robledo suspects that the gravel captures next to none and that the missing zinc merely accompanies the missing water. Chloride, he notes, dissolves in the same runoff and is known to pass through gravel without being retained.
    stem: |-
      Which finding, if true, would most directly support Robledo’s suspicion?
    choices:
      - text: 'The share of incoming zinc that exits by the pipe is much smaller than the share of incoming chloride that does.'
        mistake: |-
          Missing zinc is part of Robledo’s idea, but seepage would remove both substances equally. An extra loss of zinc implies that something captures it, as the designers think.
      - text: 'The ratio of zinc to chloride is about the same in the water exiting by the pipe as in the water entering the pavement.'
        correct: true
      - text: 'The total amount of chloride that exits by the pipe is much smaller than the total amount entering the pavement.'
        mistake: |-
          This confirms that water seeps away, which nobody disputes. Without a comparison to zinc, it can’t show whether the gravel captures that metal as well.
      - text: 'The concentration of zinc in water exiting by the pipe is about the same after light storms as after heavy ones.'
        mistake: |-
          An unchanged concentration sounds right, but this compares outflow with outflow. The gravel might be removing most of the zinc in both kinds of storm.
    rationale: |-
      Chloride isn’t captured, so it goes missing only when water seeps away. That makes it a standard for comparison. If the gravel trapped zinc, the pipe water would hold less zinc per unit of chloride than the incoming water did. An unchanged ratio means that zinc disappears only as fast as chloride does, so seepage explains the whole loss.
      When a passage ends with an unexplained fact, ask what comparison it makes possible.

  - id: cet-043
    difficulty: easy
    topic: Amazonian dark earths
    passage: |-
      Most soil in the Amazon rainforest is poor in nutrients, but patches of dark, fertile earth occur at many ancient village sites. Some of this earth may have formed by accident where people threw away ash and food scraps. Archaeologist Camila Valdés hypothesizes that at one site, villagers created dark earth on purpose in order to improve their harvests.
    stem: |-
      Which finding about the site, if true, would most directly support Valdés’s hypothesis?
    choices:
      - text: 'The dark earth is found only in the spots behind houses where villagers dumped their everyday trash.'
        mistake: |-
          This links the soil to people, but it fits the accidental explanation. Dumping trash near home doesn’t show any plan to help crops.
      - text: 'The dark earth holds more nutrients today than the pale soil of the surrounding forest does.'
        mistake: |-
          The text already says that dark earth is fertile. It would be fertile whether it formed by accident or by design, so this reveals no purpose.
      - text: 'The dark earth began to form at about the same time that the first houses in the village were built.'
        mistake: |-
          The timing suggests that villagers had something to do with the soil. It doesn’t show that they meant to make it or used it for farming.
      - text: 'The dark earth formed from ash and scraps that were carried far from homes and spread evenly over fields.'
        correct: true
    rationale: |-
      The key words are “on purpose.” People who just want to get rid of waste drop it somewhere close. Hauling it a long way and spreading it evenly where crops grow takes extra work, which makes sense if the goal is better soil.
      To support a claim about intention, look for effort that would be pointless without that intention.

  - id: cet-044
    difficulty: hard
    topic: 'fiction: night baker’s visitor'
    passage: |-
      In a short story, Odile, who works alone in a bakery through the night, is visited at four each morning by a retired ferryman who cannot sleep. A critic observes that the narrator never has Odile acknowledge, even privately, that she has come to depend on the visits. Instead, the critic contends, her attachment emerges through the accommodations she makes for him, which she explains to herself as requirements of her work.
    stem: |-
      Which quotation from the story most effectively illustrates the critic’s contention?
    choices:
      - text: '“She told him that the stool had been moved beside the oven because it was in the way of the flour sacks. It was a poor lie, and she hoped that he would go on believing it.”'
        mistake: |-
          There is a kindness and a work excuse, but Odile knows the excuse is false. The critic says that she gives such explanations to herself and admits nothing privately.
      - text: '“He talked of tides and engines while she worked, and she let him, as she let the radio. Dough required a person’s hands, she had always held, but it made no claim on the ears.”'
        mistake: |-
          Odile does think about her work’s requirements here. But she merely tolerates his talk and changes nothing for him, so no attachment shows through.
      - text: '“On the morning he did not come, she scorched two trays of rolls and looked up at each passing noise. That oven had never been reliable, she thought; she would have it seen to.”'
        mistake: |-
          This shows unadmitted attachment and an excuse. What she explains away, though, is an accident caused by his absence, not an accommodation that she makes for him.
      - text: '“The rye, which he liked, now came out at four instead of six. Rye wanted a long cooling, she reflected, as did the kitchen; it was only sense to have the back door unlatched by then.”'
        correct: true
    rationale: |-
      You need two things together: Odile adjusts something for her visitor, and she tells herself that the job demands it. She now times his favorite bread for the hour he arrives and leaves the door unlatched, yet she “reflected” only that the loaves and the kitchen need cooling. The reader sees the affection that she doesn’t.
      With a layered claim, list its conditions and reject any quotation that misses one.

  - id: cet-045
    difficulty: medium
    topic: aperiodic tilings
    passage: |-
      An aperiodic tiling covers a surface with a few shapes in an arrangement that never settles into a repeating pattern. In a study of visual attention, psychologist Ravi Pillai showed volunteers aperiodic tilings made of darts and kites and repeating tilings made of squares and hexagons. The volunteers looked at the aperiodic tilings nearly twice as long. Pillai concluded that the lack of repetition was what held their attention.
    stem: |-
      Which finding from a follow-up study, if true, would most directly weaken Pillai’s conclusion?
    choices:
      - text: 'Volunteers looked at repeating arrangements of darts and kites for as long as they looked at the aperiodic arrangements.'
        correct: true
      - text: 'Volunteers looked at repeating arrangements of squares for as long as they looked at repeating arrangements of hexagons.'
        mistake: |-
          This compares two repeating patterns with each other. It leaves untouched the gap that Pillai is explaining, between those patterns and the aperiodic ones.
      - text: 'Volunteers looked longer at the aperiodic arrangements even when they rated the repeating arrangements as more attractive.'
        mistake: |-
          Preferring the repeating tilings may seem to count against Pillai. His conclusion is about attention, though, and the aperiodic tilings still held it longer.
      - text: 'Volunteers looked longer at nonrepeating arrangements of squares and triangles than at repeating ones of the same shapes.'
        mistake: |-
          This is a well-controlled test, since only repetition varies. But the nonrepeating patterns win again, which strengthens the conclusion you were asked to weaken.
    rationale: |-
      Pillai’s two sets of tilings differed in two ways: whether they repeated and which shapes they used. If darts and kites hold attention just as long when they do repeat, then the unusual shapes, and not the lack of repetition, probably explain his result.
      When a study changes two things at once, a finding that credits the overlooked one weakens the researcher’s conclusion.

  - id: cet-046
    difficulty: hard
    topic: esports team communication
    passage: |-
      Analyzing recordings from a video game league, Anjali Perera found that long-established teams spoke less during matches than newly formed teams did, yet coordinated their moves better. One explanation is that veteran players, whoever their partners, have absorbed standard strategies that make discussion unnecessary. Perera, noting that the established teams’ members had also been playing the game longer, grants that individual experience improves skill. She nonetheless holds that the wordless coordination rests on something else: knowledge of particular teammates’ habits, which can be built up only by playing with those teammates.
    stem: |-
      Which finding, if true, would most directly weaken Perera’s position?
    choices:
      - text: 'Veterans drawn from different teams and grouped for the first time won as often as established teams did, though they spoke far more while doing so.'
        mistake: |-
          Winning seems to show that familiarity is unnecessary. But Perera grants that veterans are skilled, and their need to talk more is just what she would predict.
      - text: 'Established teams whose microphones were switched off coordinated as well as before, though newly formed teams of novices coordinated far worse.'
        mistake: |-
          This confirms that established teams don’t rely on speech. Their members have both experience and familiarity, however, so the finding is consistent with either explanation.
      - text: 'Established teams that exchanged two members for veterans unknown to them spoke no more and coordinated no worse, though they won somewhat less often.'
        correct: true
      - text: 'Established teams that tried an unfamiliar game with different strategies spoke as little and coordinated as well as before, though they won far less often.'
        mistake: |-
          The losses look damaging, but the wordless coordination survived when standard strategies no longer applied. That points to knowledge of teammates and supports Perera.
    rationale: |-
      Perera’s position concerns quiet coordination, not winning, and she ties it to knowing specific teammates. Swapping in experienced strangers removes that knowledge while keeping experience. If the team stays just as quiet and just as coordinated, familiarity wasn’t needed, and the standard-strategies explanation looks better. The dip in wins is beside the point.
      Identify the exact outcome that a claim explains, and ignore results that measure a different one.

  - id: cet-047
    difficulty: easy
    topic: cordel chapbooks
    passage: |-
      In northeastern Brazil, inexpensive booklets of rhymed verse known as *cordel* have long been sold at open-air markets. Many of them retell legends or recount the adventures of imaginary heroes. Historian Beatriz Valdés claims that in one rural town during the 1940s, the booklets did more than entertain: residents also relied on them to learn about current events.
    stem: |-
      Which finding about the town in the 1940s, if true, would most directly support Valdés’s claim?
    choices:
      - text: 'Residents often gathered in the evenings to hear booklets about legendary heroes read aloud.'
        mistake: |-
          This shows that the booklets were popular as entertainment. The claim goes further, saying that people also got news from them.
      - text: 'Residents often chose which booklets to buy on the basis of the pictures printed on the covers.'
        mistake: |-
          This describes how buyers picked a booklet. It doesn’t say what the booklets were about or whether readers learned of real events from them.
      - text: 'Residents often wrote in letters that they had first heard of a recent flood or election from a booklet.'
        correct: true
      - text: 'Residents often listened to radio reports about recent events while shopping for booklets at the market.'
        mistake: |-
          Recent events and booklets both appear here, but the news is coming from the radio. The claim needs it to come from the booklets.
    rationale: |-
      Valdés claims that the booklets were a source of news. Floods and elections are current events, so residents who say that they first heard about them from a booklet provide direct evidence of that use.
      Make sure a finding connects both parts of the claim. Mentioning the booklets and the news in the same sentence isn’t enough.

  - id: cet-048
    difficulty: medium
    topic: meerkat sentinels
    passage: |-
      While a group of meerkats digs for food, one member often stands on a mound or shrub and watches for predators. Because this sentinel gives up feeding time, the behavior can look like a sacrifice made for relatives. Zoologist Isla Munro hypothesizes that in the population she studies, standing guard is instead self-serving: it is simply the safest thing for an animal to do once it has had enough to eat, regardless of who else benefits.
    stem: |-
      Which finding, if true, would most directly support Munro’s hypothesis?
    choices:
      - text: 'Meerkats given extra food spend more time on guard, and they do so even when no other meerkat is nearby.'
        correct: true
      - text: 'Meerkats given extra food spend more time on guard, but they do so only when their own siblings are nearby.'
        mistake: |-
          The first half matches Munro’s point about having enough to eat. Guarding only around siblings, though, suggests that the behavior is for the relatives’ sake.
      - text: 'Meerkats find more food when a sentinel is on guard, and they do so even when the sentinel is unrelated to them.'
        mistake: |-
          The unrelated sentinel is tempting, but this measures what the diggers gain. Munro’s hypothesis is about what the sentinel itself gets from standing guard.
      - text: 'Meerkats take turns standing guard, and they do so even when they have found little to eat that day.'
        mistake: |-
          Taking turns sounds like a fair deal for everyone. But Munro expects animals to guard after they have fed, so hungry sentinels count against her.
    rationale: |-
      Munro’s hypothesis makes two predictions: a well-fed meerkat will guard more, and it won’t matter whether anyone else is there to be protected. Extra guarding by fed animals that are all alone confirms both, since a solitary sentinel can be helping only itself.
      Read a hypothesis to its last word. A closing phrase like “regardless of who else benefits” often decides between two similar findings.

  - id: cet-049
    difficulty: hard
    topic: 'fiction: caretaker closes summer camp'
    passage: |-
      A short story follows Anselm, the longtime caretaker of a lakeside summer camp, as he shuts the property down for the winter. Readers might expect the emptied camp to strike him as a diminished version of its summer self. One scholar argues that the story inverts this expectation, though not by making Anselm hostile to the campers: he regards their season, fondly enough, as a brief departure from the place’s true condition, which he alone stays to witness.
    stem: |-
      Which quotation from the story most effectively illustrates the scholar’s argument?
    choices:
      - text: '“They were good children, and each June he gladly lent them the lake. But they went home believing they had seen it, who had only seen it with company, talking louder than it meant to.”'
        correct: true
      - text: '“They were good children, and each September he found them everywhere: a sock, a carved initial. He alone would see the lake lie waiting, like a stage between one performance and the next.”'
        mistake: |-
          The fondness and the solitude both fit. But a stage exists for its performances, so this image makes summer the real thing and winter a mere pause.
      - text: '“When the last bus had gone, the lake came back to itself, and the heron to the dock. Eight weeks he had endured their shrieking and trampling, and he would not miss one of them.”'
        mistake: |-
          A lake coming “back to itself” captures the inversion. Yet this Anselm resents the children, and the scholar specifically says that he isn’t hostile to them.
      - text: '“He liked the camp full and he liked it empty, and could not have said which was the truer. The lake wore swimmers or it wore ice, as a man has one coat for work and another for Sunday.”'
        mistake: |-
          This avoids treating the empty camp as diminished, but it ranks the seasons equally. The scholar says that Anselm considers the empty one the true one.
    rationale: |-
      The scholar needs Anselm to like the campers while believing that the real place appears only after they leave. He calls them “good children” and “gladly lent” them the lake, and a loan is temporary. They only think they have seen it, because a lake “with company” is acting unlike itself.
      Translate each image into a plain statement, then test it against the whole claim, including what the claim rules out.

  - id: cet-050
    difficulty: medium
    topic: Ashurbanipal’s library
    passage: |-
      In the seventh century BCE, the Assyrian king Ashurbanipal amassed thousands of clay tablets at Nineveh, including many copies of older Babylonian works on medicine and omens. A student examining one group of these copies notes their fine clay and unusually elegant script. The student concludes that the tablets in this group were made purely to display the king’s learning and power and that, once shelved, they were not consulted by the scholars who advised him.
    stem: |-
      Which finding about the group of tablets, if true, would most directly weaken the student’s conclusion?
    choices:
      - text: 'The tablets contain corrections that scribes made while the clay was still wet, after comparing the text with the originals.'
        mistake: |-
          Corrections show that someone read the tablets carefully. But wet clay places that reading during production, and the conclusion concerns what happened after they were shelved.
      - text: 'The tablets contain the same works that the king’s advisers are known to have studied from copies kept in their own homes.'
        mistake: |-
          This shows that the advisers used these works, but not these tablets. With copies at home, they might never have needed the royal set.
      - text: 'The tablets contain copying errors, found in no other copies, that reappear in passages quoted in the advisers’ later reports.'
        correct: true
      - text: 'The tablets contain closing statements, found in few other copies, that praise the king’s ability to read difficult texts.'
        mistake: |-
          The mention of reading may suggest use. Praise for the king’s abilities, however, is just what you would expect on objects meant to show off his learning.
    rationale: |-
      The student says that the advisers never consulted these particular tablets. An error that exists only in these copies identifies them as a source: if it turns up in an adviser’s later report, the adviser must have taken the passage from them.
      Watch the limits of a conclusion. To weaken this one, the evidence must involve the right objects, the right people and the right time.
